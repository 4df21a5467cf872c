import type { BrowserServices } from '@/dev/browser/create-browser-services';
import { downloadFile } from '@/dev/browser/file-dialogs';
import type { ListItem } from '@/dev/panel/controls';
import type { DateValue } from '@/domain/time/date-value';

export function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function formatDateValue({ date, time, timeZone }: DateValue): string {
  return time === null ? date : `${date} ${time} ${timeZone}`;
}

function createItems(texts: string[]): ListItem[] {
  return texts.map((text) => ({ text }));
}

/** Returns what a phone would have shown outside the app, by recipient and oldest first. */
export function getCallLog(services: BrowserServices): Record<string, ListItem[]> {
  const { calendar, contacts, documents, externalRequests, linkOpener, notifier } = services;
  return {
    Notification: notifier.deliveredReminders.map(({ title, body, url }) => ({
      text: joinParts(title, body),
      onPress: () => externalRequests.openLink(url),
    })),
    'Share sheet': documents.sharedFiles.map((file) => ({
      text: `Download ${file.name}`,
      onPress: () => downloadFile(services.fileStore, file),
    })),
    Calendar: calendar.presentedEvents.map(({ title, start, end, recurrence, location }) => ({
      text: joinParts(
        title,
        `${formatDateValue(start)} to ${formatDateValue(end)}`,
        recurrence && 'weekly',
        location,
      ),
    })),
    'Calendar app': createItems(
      linkOpener.openedCalendarTimes.map((time) => new Date(time).toISOString()),
    ),
    Contacts: createItems(
      contacts.presentedContacts.map((contact) => joinParts(...Object.values(contact))),
    ),
    Maps: createItems(linkOpener.openedMapsTargets.map(({ query }) => query)),
    Browser: createItems(linkOpener.openedUrls),
    'Web search': createItems(linkOpener.searchedQueries),
    'Settings app': createItems(linkOpener.openedSettings),
    Clipboard: createItems(services.clipboard.copiedTexts),
    Biometrics: createItems(services.authenticator.promptMessages),
    Speech: createItems(services.speechSynthesizer.spokenTexts),
    'Saved to Photos': createItems(
      services.photoLibrary.savedImageUris.map((uri) => uri.replace(/.*\//, '')),
    ),
  };
}
