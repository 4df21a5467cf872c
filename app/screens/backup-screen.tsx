import { LockKeyholeIcon } from '@solar-icons/react-native/bold/lock-keyhole';
import { RestartIcon } from '@solar-icons/react-native/bold/restart';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { BackupFooter } from '@/components/backup/backup-footer';
import type { BackupResult } from '@/components/backup/backup-text';
import { NewPhoneSection } from '@/components/backup/new-phone-section';
import { MascotHeading } from '@/components/mascot/mascot-heading';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS } from '@/constants/theme';

export function BackupScreen(): ReactNode {
  const [result, setResult] = useState<BackupResult | null>(null);

  function showResult({ title, warnings }: BackupResult): void {
    setResult({ title, warnings });
    if (warnings.length > 0) AccessibilityInfo.announceForAccessibility(`${title}. ${warnings[0]}`);
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Backup" />}
      footer={<BackupFooter onResult={showResult} />}
    >
      {result !== null && result.warnings.length > 0 ? (
        <NoticeBanner tone="due" title={result.title} message={result.warnings.join(' ')} />
      ) : (
        <MascotHeading title="Keep a copy" message="Nableaf has no server to keep one on." />
      )}
      <NewPhoneSection />
      <SettingsGroup title="A backup file">
        <SettingsRow
          label="Private leaves are encrypted"
          description="Anyone who has the file can read the others"
          icon={LockKeyholeIcon}
          iconColor={KIND_COLORS.recipe}
        />
        <SettingsRow
          label="Restoring deletes nothing"
          description="It adds missing leaves and repairs images"
          icon={RestartIcon}
          iconColor={KIND_COLORS.place}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}
