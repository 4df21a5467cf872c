import type { ReactElement } from 'react';

import type { Fakes } from '@/dev/fakes/create-fakes';
import { joinParts } from '@/dev/panel/call-log';
import { ActionButton, ItemList, Section } from '@/dev/panel/controls';
import { formatAppLink } from '@/domain/app-link';

export function SurfaceSection({
  display,
  externalRequests,
  storeReview,
  system,
}: Fakes): ReactElement {
  const { openLink } = externalRequests;
  const { upcomingLeaves = [], recipes = [] } = system.watch.snapshot ?? {};
  return (
    <Section title="Lock screen, search and watch">
      <p>
        {joinParts(
          `Icon: ${system.appIcon.icon}`,
          `Widget entries: ${system.ticketWidget.entries.length}`,
          `Review requests: ${storeReview.requestCount}`,
          display.isKeptAwake() ? 'Screen kept awake' : null,
          display.isBrightnessMaximized() ? 'Full brightness' : null,
        )}
      </p>
      {system.mascotActivity.isVisible && (
        <ActionButton
          label="Tap the mascot activity"
          onPress={() => openLink(formatAppLink({ target: 'import' }))}
        />
      )}
      <ItemList
        title="Lock screen tickets"
        items={system.ticketActivity.tickets.map(({ title, summary, schedule, url }) => ({
          text: joinParts(title, summary, schedule),
          onPress: () => openLink(url),
        }))}
      />
      <ItemList
        title="System search"
        items={system.search.entries.map(({ id, title }) => ({
          text: title,
          onPress: () => openLink(formatAppLink({ target: 'leaf', leafId: id })),
        }))}
      />
      <ItemList
        title="Watch"
        items={upcomingLeaves.map(({ title, date, detail }) => ({
          text: joinParts(title, date, detail),
        }))}
      />
      <ItemList
        title="Watch recipes"
        items={recipes.map(({ id, title }) => ({
          text: `Report ${title} as made`,
          onPress: () => system.watch.sendReport({ reportId: crypto.randomUUID(), leafId: id }),
        }))}
      />
    </Section>
  );
}
