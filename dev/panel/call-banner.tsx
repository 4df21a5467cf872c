import { useEffect, useState, type ReactNode } from 'react';

import type { BrowserServices } from '@/dev/browser/create-browser-services';
import { getCallLog } from '@/dev/panel/call-log';
import type { ListItem } from '@/dev/panel/controls';

const POLL_INTERVAL_MS = 250;

interface Banner extends ListItem {
  title: string;
  callCount: number;
}

/** Briefly shows each new entry of the call log, where a phone would show its own interface. */
export function CallBanner({ services }: { services: BrowserServices }): ReactNode {
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(() => {
    let previousLog = getCallLog(services);
    const timer = setInterval(() => {
      const log = getCallLog(services);
      for (const [title, items] of Object.entries(log)) {
        const callCount = items.length;
        if (callCount > previousLog[title].length)
          setBanner({ ...items[callCount - 1], title, callCount });
      }
      previousLog = log;
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services]);

  if (banner === null) return null;
  return (
    <button
      key={`${banner.title} ${banner.callCount}`}
      className="call-banner"
      disabled={banner.onPress === undefined}
      onClick={() => {
        banner.onPress?.();
        setBanner(null);
      }}
      onAnimationEnd={() => setBanner(null)}
    >
      <strong>{banner.title}</strong>
      {banner.text}
    </button>
  );
}
