import type { ReactNode } from 'react';

import { DateControl } from '@/components/editor/date-control';
import type { EditorField } from '@/components/editor/editor-fields';
import { HoursControl } from '@/components/editor/hours-control';
import { PriceControl } from '@/components/editor/price-control';
import { TextControl } from '@/components/editor/text-control';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { SegmentedControl } from '@/components/ui/segmented-control';

const CHOICE_OPTIONS = {
  mode: [
    { value: 'flight', label: 'Flight' },
    { value: 'train', label: 'Train' },
    { value: 'coach', label: 'Coach' },
    { value: 'ferry', label: 'Ferry' },
    { value: 'stay', label: 'Stay' },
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
  trailing: ReactNode;
}

export function FieldControl({ editor, field, trailing }: FieldControlProps): ReactNode {
  const { values } = editor.selectedEntry;
  const { label, placeholder } = field;
  const controlProps = { editor, label, trailing };
  switch (field.type) {
    case 'date':
    case 'dateTime':
      return <DateControl {...controlProps} name={field.name} isDateOnly={field.type === 'date'} />;
    case 'price':
      return <PriceControl {...controlProps} />;
    case 'hours':
      return <HoursControl editor={editor} label={label} />;
    case 'choice':
      return (
        <SegmentedControl
          accessibilityLabel={label}
          options={CHOICE_OPTIONS[field.name]}
          value={values[field.name]}
          onChange={(value) => editor.setInput(field.name, value)}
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
