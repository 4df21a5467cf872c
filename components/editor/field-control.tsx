import type { ReactNode } from 'react';

import { DateControl } from '@/components/editor/date-control';
import { HoursControl } from '@/components/editor/hours-control';
import { LinePickerButton } from '@/components/editor/line-picker/line-picker-button';
import { PriceControl } from '@/components/editor/price-control';
import { RepeatControl } from '@/components/editor/repeat-control';
import { TextControl } from '@/components/editor/text-control';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Screenshot } from '@/domain/images/screenshot';
import type { EditorField } from '@/workflows/editing/editor-fields';

const CHOICE_OPTIONS = {
  mode: [
    { value: 'flight', label: 'Flight' },
    { value: 'train', label: 'Train' },
    { value: 'coach', label: 'Coach' },
    { value: 'ferry', label: 'Ferry' },
    { value: 'stay', label: 'Stay' },
    { value: 'car', label: 'Car' },
  ],
  codeType: [
    { value: 'discount', label: 'Discount' },
    { value: 'wifi', label: 'Wi-Fi' },
    { value: 'qr', label: 'QR code' },
  ],
} as const;

interface FieldControlProps {
  editor: LeafEditor;
  field: EditorField;
  screenshots: Screenshot[];
}

export function FieldControl({ editor, field, screenshots }: FieldControlProps): ReactNode {
  const { values } = editor.selectedEntry;
  const { label, placeholder } = field;
  const trailing = <LinePickerButton editor={editor} field={field} screenshots={screenshots} />;
  const controlProps = { editor, label, trailing };
  switch (field.type) {
    case 'date':
    case 'dateTime':
      return (
        <DateControl editor={editor} field={field} screenshots={screenshots} trailing={trailing} />
      );
    case 'price':
      return <PriceControl {...controlProps} />;
    case 'hours':
      return <HoursControl {...controlProps} />;
    case 'weekdays':
      return <RepeatControl editor={editor} label={label} />;
    case 'switch':
      return (
        <SettingsGroup>
          <SwitchRow
            label={label}
            value={values[field.name]}
            onValueChange={(value) => editor.setInputs({ [field.name]: value })}
          />
        </SettingsGroup>
      );
    case 'choice':
      return (
        <SegmentedControl
          accessibilityLabel={label}
          options={CHOICE_OPTIONS[field.name]}
          value={values[field.name]}
          onChange={(value) => editor.setInputs({ [field.name]: value })}
        />
      );
    default:
      return (
        <TextControl
          {...controlProps}
          name={field.name}
          type={field.type}
          placeholder={placeholder}
        />
      );
  }
}
