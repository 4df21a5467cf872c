import { GpsIcon } from '@solar-icons/react-native/bold/gps';
import { MapIcon } from '@solar-icons/react-native/bold/map';
import { TrashBinTrashIcon } from '@solar-icons/react-native/bold/trash-bin-trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapPanel } from '@/components/map/map-panel';
import { useCurrentPosition } from '@/components/map/use-current-position';
import { useMapVisibility } from '@/components/map/use-map-visibility';
import { usePinDraft } from '@/components/map/use-pin-draft';
import { ReminderOffNotice } from '@/components/reminders/reminder-off-notice';
import { AppText } from '@/components/ui/app-text';
import { KindBadge } from '@/components/ui/kind-badge';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { TextField } from '@/components/ui/text-field';
import { KIND_COLORS, SPACING } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import type { Coordinates } from '@/domain/leaves/leaf-fields';

/** By leaf kind, the reminder that uses the pin. */
const REMINDER_NOTICES = {
  place: { type: 'nearby', message: 'Nearby nudges are off, so you won’t get one at this pin.' },
  event: { type: 'leave', message: 'Time to leave alerts are off, so you won’t get one for this.' },
} as const;

function formatPin(coordinates: Coordinates | null): string {
  if (coordinates === null) return 'Not set';
  return `${coordinates.latitude.toFixed(3)}, ${coordinates.longitude.toFixed(3)}`;
}

export function PinEditor({ leaf }: { leaf: LeafOfKind<'place' | 'event'> }): ReactNode {
  const map = useMapVisibility();
  const { coordinates, ...draft } = usePinDraft(leaf);
  const [devicePosition, setDevicePosition] = useState<Coordinates | null>(null);
  const [requestPosition, isLocating] = useCurrentPosition((position) => {
    setDevicePosition(position);
    draft.selectCoordinates(position);
  });
  // The map fits its markers only on mount, and a pin from another source can be outside its view.
  const mapKey = [devicePosition, draft.linkCoordinates].map(formatPin).join();
  const address = leaf.kind === 'place' ? leaf.fields.address : leaf.fields.venue;
  const color = KIND_COLORS[leaf.kind];
  const markers = coordinates ? [{ id: leaf.id, label: leaf.title, color, coordinates }] : [];

  return (
    <ScrollScreen
      header={<ScreenHeader isModal title="Place a pin" />}
      footer={
        <ScreenFooter figure={{ label: 'Pin', value: formatPin(coordinates) }}>
          <PrimaryButton
            label="Save"
            isDisabled={!draft.canSave}
            isLoading={draft.isSaving}
            onPress={draft.savePin}
          />
        </ScreenFooter>
      }
    >
      <View accessible style={styles.heading}>
        <KindBadge kind={leaf.kind} size={48} />
        <View style={styles.headingText}>
          <AppText variant="heading">{leaf.title}</AppText>
          {address !== null && (
            <AppText variant="detail" color="textSecondary">
              {address}
            </AppText>
          )}
        </View>
      </View>
      {map.failure && <NoticeBanner {...map.failure} onDismiss={map.hideMap} />}
      {map.isVisible && (
        <View style={styles.map}>
          <AppText variant="caption" color="textSecondary">
            Tap the map to drop the pin.
          </AppText>
          <MapPanel
            key={mapKey}
            markers={markers}
            onMapPress={draft.selectCoordinates}
            onLoadError={map.reportLoadError}
          />
        </View>
      )}
      <SettingsGroup>
        {map.isSupported && !map.isVisible && (
          <SettingsRow
            icon={MapIcon}
            iconColor={color}
            label="Choose on the map"
            onPress={map.showMap}
          />
        )}
        <SettingsRow
          icon={GpsIcon}
          iconColor={color}
          label="I’m here now"
          trailing={null}
          isLoading={isLocating}
          onPress={requestPosition}
        />
        {coordinates !== null && (
          <SettingsRow
            isDestructive
            icon={TrashBinTrashIcon}
            label="Remove pin"
            trailing={null}
            onPress={() => draft.selectCoordinates(null)}
          />
        )}
      </SettingsGroup>
      <TextField
        label="Map link or coordinates"
        placeholder="Paste a link, or 51.507, -0.128"
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.linkText}
        error={draft.linkError}
        onChangeText={draft.changeLinkText}
      />
      {coordinates !== null && <ReminderOffNotice {...REMINDER_NOTICES[leaf.kind]} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  headingText: { flex: 1 },
  map: { height: 300, gap: SPACING.sm },
});
