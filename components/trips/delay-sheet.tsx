import { AddIcon } from '@solar-icons/react-native/linear/add';
import { MinusIcon } from '@solar-icons/react-native/linear/minus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { TripRoute } from '@/components/trips/trip-route';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { PrimaryButton } from '@/components/ui/primary-button';
import { SettingsGroup } from '@/components/ui/settings-group';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { SPACING } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { MINUTE_MS } from '@/domain/time/duration';
import { delayTrip } from '@/domain/trips/trip-delay';
import { formatDuration } from '@/domain/trips/trip-route';
import { useWorkflow } from '@/hooks/use-workflow';
import { reportDelay } from '@/workflows/trips/report-delay';

const STEP_MS = 5 * MINUTE_MS;
const PRESETS_MS = [30, 60, 120, 240, 480].map((minutes) => minutes * MINUTE_MS);

interface DelayPickerProps {
  delayMs: number;
  onChange: (delayMs: number) => void;
}

function DelayPicker({ delayMs, onChange }: DelayPickerProps): ReactNode {
  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon={MinusIcon}
          accessibilityLabel="5 minutes less"
          isDisabled={delayMs <= STEP_MS}
          onPress={() => onChange(delayMs - STEP_MS)}
        />
        <AppText aria-live="polite" variant="display" align="center">
          {formatDuration(delayMs)}
        </AppText>
        <IconButton
          icon={AddIcon}
          accessibilityLabel="5 minutes more"
          onPress={() => onChange(delayMs + STEP_MS)}
        />
      </View>
      <View style={styles.presets}>
        {PRESETS_MS.map((presetMs) => (
          <Chip
            key={presetMs}
            label={formatDuration(presetMs)}
            isSelected={presetMs === delayMs}
            onPress={() => onChange(presetMs)}
          />
        ))}
      </View>
    </>
  );
}

interface DelaySheetProps {
  leaf: LeafOfKind<'trip'>;
  onClose: () => void;
}

export function DelaySheet({ leaf, onClose }: DelaySheetProps): ReactNode {
  const [delayMs, setDelayMs] = useState(PRESETS_MS[0]);
  const runReportDelay = useWorkflow(reportDelay);
  const [startUndo] = useAction(() => runReportDelay(leaf.id, -delayMs));
  const [saveDelay, isSaving] = useAction(async () => {
    await runReportDelay(leaf.id, delayMs);
    onClose();
    showToast({
      message: `Times moved by ${formatDuration(delayMs)}`,
      action: { label: 'Undo', onPress: startUndo },
    });
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="How long is the delay?"
      footer={<PrimaryButton label="Move the times" isLoading={isSaving} onPress={saveDelay} />}
    >
      <DelayPicker delayMs={delayMs} onChange={setDelayMs} />
      <SettingsGroup title="New times">
        <View style={styles.preview}>
          <TripRoute fields={delayTrip(leaf.fields, delayMs)} />
        </View>
      </SettingsGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  preview: { padding: SPACING.gap },
});
