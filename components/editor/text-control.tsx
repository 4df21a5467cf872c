import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import type { FieldProps } from '@/components/ui/field-frame';
import { TextField } from '@/components/ui/text-field';
import { MAX_TITLE_LENGTH } from '@/domain/leaves/draft';
import type { TextInputType } from '@/workflows/editing/editor-fields';
import type { FieldNameOf } from '@/workflows/editing/field-codecs';

const INPUT_PROPS = {
  title: { maxLength: MAX_TITLE_LENGTH },
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: { multiline: true },
  uppercase: { autoCapitalize: 'characters', autoCorrect: false },
  verbatim: { autoCapitalize: 'none', autoCorrect: false },
  airport: { autoCapitalize: 'characters', autoCorrect: false, maxLength: 3 },
  link: { autoCapitalize: 'none', autoCorrect: false, inputMode: 'url', placeholder: 'https://' },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
} satisfies Record<TextInputType, TextInputProps>;

interface TextControlProps extends Omit<FieldProps, 'error'> {
  editor: LeafEditor;
  name: FieldNameOf<string> | 'title';
  type: TextInputType;
  placeholder?: string;
}

export function TextControl({ editor, name, type, ...fieldProps }: TextControlProps): ReactNode {
  const {
    field: { ref, value, onBlur },
    fieldState: { error },
  } = useController({ control: editor.control, name });
  return (
    <TextField
      {...fieldProps}
      {...INPUT_PROPS[type]}
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={(text) => editor.setInputs({ [name]: text })}
      onBlur={onBlur}
    />
  );
}
