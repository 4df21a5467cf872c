import type { ReactElement } from 'react';

import { readFileBytes } from '@/dev/browser/file-dialogs';
import type { PreviewController } from '@/dev/browser/preview-controller';
import { ActionButton, FileButton, Section } from '@/dev/panel/controls';
import { SAMPLES } from '@/dev/samples/samples';

const LEAF_COUNTS = [50, 500];

export function LibrarySection({
  services,
  addSample,
  addSampleLeaves,
}: PreviewController): ReactElement {
  const { photoLibrary, fileStore } = services;
  const newestAsset = photoLibrary.assets.at(0);

  async function addFiles(files: File[]): Promise<void> {
    for (const file of files) photoLibrary.addNewestAsset(await readFileBytes(file));
  }

  function clearLibrary(): void {
    for (const { uri } of photoLibrary.assets.splice(0)) fileStore.removeFile(uri);
  }

  return (
    <Section title="Photo library" isInitiallyOpen>
      <div className="library-summary">
        {newestAsset && (
          <img alt="Newest screenshot" src={fileStore.getObjectUrl(newestAsset.uri)} />
        )}
        <p>
          Screenshots: {photoLibrary.assets.length}. The app reads the newest, shown here. To
          replace it, add a sample or an image of your own.
        </p>
      </div>
      {SAMPLES.map(({ name }) => (
        <ActionButton key={name} label={name} onPress={() => addSample(name)} />
      ))}
      <hr />
      <FileButton label="Add image files" onSelect={addFiles} />
      <ActionButton label="Empty the library" onPress={clearLibrary} />
      <hr />
      <ActionButton label="Add a leaf for each sample" onPress={() => addSampleLeaves()} />
      {LEAF_COUNTS.map((minLeafCount) => (
        <ActionButton
          key={minLeafCount}
          label={`Add ${minLeafCount}+ sample leaves`}
          onPress={() => addSampleLeaves({ minLeafCount })}
        />
      ))}
      <p>Leaves appear in batches. Adding 500 can take a few minutes.</p>
    </Section>
  );
}
