import { useEffect, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { PreviewController } from '@/dev/browser/preview-controller';
import { CallBanner } from '@/dev/panel/call-banner';
import { DeveloperPanel } from '@/dev/panel/developer-panel';
import { PhotoPicker } from '@/dev/panel/photo-picker';
import { createDateValue } from '@/domain/time/date-value';

const REFRESH_INTERVAL_MS = 400;

function DeveloperTools({ preview }: { preview: PreviewController }): ReactElement {
  const { services } = preview;
  const { clock } = services;
  const [isPanelOpen, setIsPanelOpen] = useState(
    () => document.body.clientWidth < window.innerWidth,
  );
  const [now, setNow] = useState(clock.getTime);

  // The fakes are plain objects that announce no changes, so each new time also rereads them.
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <>
      <div className="screen-overlay">
        <PhotoPicker {...services} />
        <div className="status-bar">
          <time>{createDateValue(now, clock.getTimeZone()).time}</time>
          <button
            className="panel-handle"
            aria-label="Toggle developer panel"
            onClick={() => setIsPanelOpen(!isPanelOpen)}
          >
            Dev
          </button>
          <span className="battery" />
        </div>
        <CallBanner services={services} />
        <div className="home-indicator" />
      </div>
      {isPanelOpen && <DeveloperPanel preview={preview} onClose={() => setIsPanelOpen(false)} />}
    </>
  );
}

/** Mounts beside the body, because the body is the device's screen and clips its content. */
export function mountDeveloperTools(preview: PreviewController): void {
  const container = Object.assign(document.createElement('div'), { id: 'developer-tools' });
  document.documentElement.append(container);
  createRoot(container).render(<DeveloperTools preview={preview} />);
}
