import type { ReactElement } from 'react';

import { readFileBytes, storeExternalImages } from '@/dev/browser/file-dialogs';
import type { PreviewController } from '@/dev/browser/preview-controller';
import { ActionButton, FileButton, Section, Select, TextForm } from '@/dev/panel/controls';
import { GeofenceList } from '@/dev/panel/geofence-list';
import { createStorePages } from '@/dev/samples/shopping-samples';
import { formatAppLink, formatShortcutLink } from '@/domain/app-link';
import { runBackgroundTasks } from '@/store/background-tasks';

export function EventSection(preview: PreviewController): ReactElement {
  const { services, store } = preview;
  const { appState, externalRequests, fileStore, speechRecognizer, system } = services;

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
      {!speechRecognizer.isListening() && <p>The app listens only in cook mode.</p>}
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
      {system.directoryWatcher.watchedBookmark === null && (
        <p>No directory is watched. With Pro, choose “Watched folder” in Settings.</p>
      )}
      <GeofenceList {...preview} />
    </Section>
  );
}
