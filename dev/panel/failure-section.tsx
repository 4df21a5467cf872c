import type { ReactElement } from 'react';

import type { Fakes } from '@/dev/fakes/create-fakes';
import { DEFAULT_AVAILABLE_BYTES } from '@/dev/fakes/fake-file-store';
import { PropertySelect, Section } from '@/dev/panel/controls';

export function FailureSection(fakes: Fakes): ReactElement {
  const { fileStore, imageAnalyzer, network, photoLibrary, translator } = fakes;
  const newestAsset = photoLibrary.assets.at(0);
  return (
    <Section title="Failures">
      <PropertySelect
        label="Connection"
        fake={network}
        property="isOffline"
        options={[
          [false, 'online'],
          [true, 'offline'],
        ]}
      />
      <PropertySelect
        label="Device storage"
        fake={fileStore}
        property="availableBytes"
        options={[
          [DEFAULT_AVAILABLE_BYTES, 'available'],
          [0, 'full'],
        ]}
      />
      <PropertySelect
        label="Text recognition"
        fake={imageAnalyzer}
        property="recognitionResult"
        options={['recognized', 'empty', 'failed', 'stalled']}
      />
      {newestAsset && (
        <PropertySelect
          label="Newest screenshot"
          fake={newestAsset}
          property="isInCloud"
          options={[
            [false, 'on the device'],
            [true, 'in the cloud'],
          ]}
        />
      )}
      <PropertySelect
        label="Cloud download"
        fake={photoLibrary}
        property="downloadResult"
        options={['downloaded', 'failed', 'stalled']}
      />
      <PropertySelect
        label="Photo deletion"
        fake={photoLibrary}
        property="isDeletionRefused"
        options={[
          [false, 'confirmed'],
          [true, 'refused'],
        ]}
      />
      <PropertySelect
        label="Translation"
        fake={translator}
        property="isUnavailable"
        options={[
          [false, 'available'],
          [true, 'unavailable'],
        ]}
      />
    </Section>
  );
}
