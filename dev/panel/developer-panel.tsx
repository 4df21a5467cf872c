import type { ReactElement } from 'react';

import type { PreviewController } from '@/dev/browser/preview-controller';
import { requestReset } from '@/dev/browser/reset';
import { BillingSection } from '@/dev/panel/billing-section';
import { ClockSection } from '@/dev/panel/clock-section';
import { EventSection } from '@/dev/panel/event-section';
import { FailureSection } from '@/dev/panel/failure-section';
import { LibrarySection } from '@/dev/panel/library-section';
import { OutputSection } from '@/dev/panel/output-section';
import { PermissionSection } from '@/dev/panel/permission-section';
import { SurfaceSection } from '@/dev/panel/surface-section';

const FILL_CLASS_NAME = 'fills-window';

interface DeveloperPanelProps {
  preview: PreviewController;
  onClose(): void;
}

function confirmReset(): void {
  if (window.confirm('Erase all data of this preview?')) requestReset();
}

export function DeveloperPanel({ preview, onClose }: DeveloperPanelProps): ReactElement {
  const { services } = preview;
  const { classList } = document.documentElement;

  function toggleWindowFill(): void {
    if (classList.toggle(FILL_CLASS_NAME)) onClose();
  }

  return (
    <aside className="developer-panel" aria-label="Developer panel">
      <header>
        <h2>Developer panel</h2>
        <button className="wide-only" onClick={toggleWindowFill}>
          {classList.contains(FILL_CLASS_NAME) ? 'Phone size' : 'Fill window'}
        </button>
        <button onClick={confirmReset}>Reset</button>
        <button onClick={onClose}>Hide</button>
      </header>
      <LibrarySection {...preview} />
      <ClockSection clock={services.clock} />
      <BillingSection billing={services.billing} />
      <PermissionSection {...services} />
      <FailureSection {...services} />
      <EventSection {...preview} />
      <OutputSection {...services} />
      <SurfaceSection {...services} />
    </aside>
  );
}
