import { useReducer, useState, useTransition, type ReactElement, type ReactNode } from 'react';

interface SectionProps {
  title: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function Section({ title, isInitiallyOpen, children }: SectionProps): ReactElement {
  return (
    <details open={isInitiallyOpen}>
      <summary>{title}</summary>
      <div className="controls">{children}</div>
    </details>
  );
}

interface ActionButtonProps {
  label: string;
  onPress(): unknown;
}

/** Is disabled while an asynchronous action runs, and shows its error. */
export function ActionButton({ label, onPress }: ActionButtonProps): ReactElement {
  const [isPending, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(): Promise<void> {
    try {
      await onPress();
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <>
      <button disabled={isPending} onClick={() => startTransition(runAction)}>
        {label}
      </button>
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
    </>
  );
}

interface FileButtonProps {
  label: string;
  onSelect(files: File[]): unknown;
}

export function FileButton({ label, onSelect }: FileButtonProps): ReactElement {
  return (
    <label className="file-button">
      {label}
      <input
        type="file"
        multiple
        onChange={({ target }) => {
          onSelect(Array.from(target.files ?? []));
          // Lets the same file be selected again.
          target.value = '';
        }}
      />
    </label>
  );
}

interface TextFormProps {
  inputLabel: string;
  buttonLabel: string;
  defaultValue: string;
  onSubmit(text: string): void;
}

export function TextForm({
  inputLabel,
  buttonLabel,
  defaultValue,
  onSubmit,
}: TextFormProps): ReactElement {
  return (
    <form className="field" action={(formData) => onSubmit(String(formData.get('text')))}>
      <input aria-label={inputLabel} name="text" defaultValue={defaultValue} required />
      <button>{buttonLabel}</button>
    </form>
  );
}

interface SelectProps<Value> {
  label: string;
  /** A value, or a value with its label. */
  options: readonly (Value | [Value, string])[];
  getValue(): Value;
  onChange(value: Value): unknown;
}

export function Select<Value>({
  label,
  options,
  getValue,
  onChange,
}: SelectProps<Value>): ReactElement {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const entries = options.map((option): [Value, string] =>
    Array.isArray(option) ? option : [option, String(option)],
  );
  return (
    <label className="field">
      {label}
      <select
        value={entries.find(([value]) => value === getValue())?.[1]}
        onChange={({ target }) => {
          onChange(entries[target.selectedIndex][0]);
          rerender();
        }}
      >
        {entries.map(([, optionLabel]) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

interface PropertySelectProps<Fake, Key extends keyof Fake> extends Pick<
  SelectProps<Fake[Key]>,
  'label' | 'options'
> {
  fake: Fake;
  property: Key;
}

/** Sets one data property of a fake. */
export function PropertySelect<Fake extends object, Key extends keyof Fake>({
  fake,
  property,
  ...selectProps
}: PropertySelectProps<Fake, Key>): ReactElement {
  return (
    <Select
      {...selectProps}
      getValue={() => fake[property]}
      onChange={(value) => Object.assign(fake, { [property]: value })}
    />
  );
}

export interface ListItem {
  text: string;
  onPress?(): unknown;
}

const MAX_LIST_LENGTH = 20;

/** Renders nothing when `items` is empty. */
export function ItemList({ title, items }: { title: string; items: ListItem[] }): ReactNode {
  if (items.length === 0) return null;
  return (
    <div className="item-list">
      <h3>
        {title} ({items.length})
      </h3>
      <ul>
        {items.slice(0, MAX_LIST_LENGTH).map(({ text, onPress }, index) => (
          <li key={index}>{onPress ? <ActionButton label={text} onPress={onPress} /> : text}</li>
        ))}
      </ul>
    </div>
  );
}
