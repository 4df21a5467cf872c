import type { ReactElement } from 'react';

import { readFileBytes, storeExternalImages } from '@/dev/browser/file-dialogs';
import type { PreviewController } from '@/dev/browser/preview-controller';
import { ActionButton, FileButton, ItemList, Section, Select } from '@/dev/panel/controls';
import { createStorePages } from '@/dev/samples/shopping-samples';
import { formatAppLink, formatShortcutLink } from '@/domain/app-link';
import { handleGeofenceEntry, runBackgroundTasks } from '@/store/background-tasks';

interface TextFormProps {
  inputLabel: string;
  buttonLabel: string;
  defaultValue: string;
  onSubmit(text: string): void;
}

function TextForm({
  inputLabel,
  buttonLabel,
  defaultValue,
  onSubmit,
}: TextFormProps): ReactElement {
  return (
    <form className="field" action={(formData) => onSubmit(String(formData.get('text')))}>
      <input aria-label={inputLabel} name="text" defaultValue={defaultValue} required />
      <button>{buttonLabel}</button>
    </form>
  );
}

export function EventSection({ services, store }: PreviewController): ReactElement {
  const { appState, externalRequests, fileStore, location, speechRecognizer, system } = services;

  async function shareImages(files: File[]): Promise<void> {
    externalRequests.shareImages(await storeExternalImages(fileStore, files));
  }

  async function addWatchedFiles(files: File[]): Promise<void> {
    for (const file of files) system.directoryWatcher.addFile(file.name, await readFileBytes(file));
  }

  return (
    <Section title="Device events">
      <Select
        label="App state"
        options={['active', 'inactive', 'background']}
        getValue={appState.getStatus}
        onChange={appState.setStatus}
      />
      <TextForm
        inputLabel="Voice command"
        buttonLabel="Say"
        defaultValue="next"
        onSubmit={speechRecognizer.emitTranscript}
      />
      <TextForm
        inputLabel="App link"
        buttonLabel="Open link"
        defaultValue={formatAppLink({ target: 'import' })}
        onSubmit={externalRequests.openLink}
      />
      <ActionButton
        label="Run the shortcut"
        onPress={() => externalRequests.openLink(formatShortcutLink({ target: 'import' }))}
      />
      <ActionButton
        label="Run background tasks"
        onPress={() => store.dispatch(runBackgroundTasks())}
      />
      <ActionButton
        label="Cut store prices by 20%"
        onPress={() => Object.assign(services.network, { htmlByUrl: createStorePages(0.8) })}
      />
      <FileButton label="Share images to the app" onSelect={shareImages} />
      <FileButton label="Add to the watched directory" onSelect={addWatchedFiles} />
      <ItemList
        title="Geofences"
        items={location.geofences.map(({ leafId, latitude, longitude }) => ({
          text: `Enter ${latitude.toFixed(4)}, ${longitude.toFixed(4)}`,
          onPress: () => store.dispatch(handleGeofenceEntry(leafId)),
        }))}
      />
    </Section>
  );
}
