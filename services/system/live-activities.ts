import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createLiveActivity, widgetsDirectory, type LiveActivityFactory } from 'expo-widgets';
import { AppState, Image } from 'react-native';

import { formatAppLink } from '@/domain/app-link';
import { HOUR_MS } from '@/domain/time/duration';
import type { ImportTrigger, TicketActivity } from '@/services/system/system-services';
import { renderMascotActivity } from '@/widgets/mascot-activity';
import { renderTicketActivity } from '@/widgets/ticket-activity';

/** iOS ends an activity after 8 hours. One older than this is restarted when the app is open. */
const RENEWAL_AGE_MS = HOUR_MS / 2;
/** In pixels. iOS does not draw an image that is larger than its Dynamic Island region. */
const MASCOT_IMAGE_WIDTH = 96;

/** By activity id. An activity from an earlier process has no entry, so it is restarted. */
const startTimes = new Map<string, number>();

/** Each layout takes its link from its props, so any running activity can show any content. */
async function setActivities<Props extends object>(
  factory: LiveActivityFactory<Props>,
  contents: { props: Props; staleDate?: Date }[],
): Promise<void> {
  const activities = factory.getInstances();
  await Promise.all(activities.slice(contents.length).map((activity) => activity.end('immediate')));
  for (const [index, { props, staleDate }] of contents.entries()) {
    const activity = activities.at(index);
    await activity?.update(props, staleDate);
    const startedAt = (activity && startTimes.get(activity.getId())) ?? 0;
    if (AppState.currentState !== 'background' && Date.now() - startedAt >= RENEWAL_AGE_MS) {
      startTimes.set(factory.start(props, undefined, staleDate).getId(), Date.now());
      await activity?.end('immediate');
    }
  }
}

/** Returns the image's URI in the app group, where the widget extension can read it. */
async function exportMascotImage(): Promise<string> {
  const file = new File(widgetsDirectory, 'mascot.png');
  if (file.exists) return file.uri;
  const asset = Image.resolveAssetSource(require('@/assets/images/mascot.png'));
  if (!asset) throw new Error('assets/images/mascot.png is not in the asset registry');
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ width: MASCOT_IMAGE_WIDTH })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  await new File(uri).move(file);
  return file.uri;
}

export function createTicketLiveActivity(): TicketActivity {
  return {
    async setTickets(tickets) {
      await setActivities(
        createLiveActivity('TicketActivity', renderTicketActivity),
        tickets.map((ticket) => ({ props: ticket, staleDate: new Date(ticket.endAt) })),
      );
    },
  };
}

export function createMascotLiveActivity(): ImportTrigger {
  return {
    async setVisible(isVisible) {
      const url = formatAppLink({ target: 'import' });
      await setActivities(
        createLiveActivity('MascotActivity', renderMascotActivity),
        isVisible ? [{ props: { url, imageUri: await exportMascotImage() } }] : [],
      );
    },
  };
}
