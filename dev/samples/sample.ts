import type { Palette, ScreenPainter } from '@/dev/samples/screen-painter';
import { formatDate } from '@/domain/time/date-format';
import { addDays } from '@/domain/time/date-value';

export interface SampleContext {
  /** The capture date, YYYY-MM-DD. A sample's dates are relative to it. */
  today: string;
  /** Selects names and dates. 0 is the sample that the panel adds to the library. */
  variantIndex: number;
}

export interface Sample {
  name: string;
  palette: Palette;
  paintScreen(painter: ScreenPainter, context: SampleContext): void;
}

export const LIGHT_PALETTE: Palette = {
  background: '#FFFFFF',
  surface: '#EFEFF2',
  text: '#16161A',
  muted: '#62626A',
  accent: '#0A6CE8',
};

export const DARK_PALETTE: Palette = {
  background: '#000000',
  surface: '#26262A',
  text: '#FFFFFF',
  muted: '#C2C6D0',
  accent: '#3B8DF5',
};

export function selectVariant<Variant>(
  variants: readonly Variant[],
  context: SampleContext,
): Variant {
  return variants[context.variantIndex % variants.length];
}

export function formatDayOffset(
  context: SampleContext,
  dayOffset: number,
  style: Parameters<typeof formatDate>[1],
): string {
  return formatDate(addDays(context.today, dayOffset), style, 'en-US');
}
