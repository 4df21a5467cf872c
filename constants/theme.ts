import type { TextStyle } from 'react-native';

import type { LeafKind } from '@/domain/leaves/leaf-fields';
import type { Season } from '@/domain/settings';

export const SPACING = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 } as const;
export const RADII = { sm: 8, md: 14, lg: 20, xl: 28, leaf: 40, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

/** Centres a column and limits its width on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/** The outline of a leaf card: two large opposite corners and two small ones. */
export const LEAF_CORNERS = {
  borderRadius: RADII.sm,
  borderTopRightRadius: RADII.leaf,
  borderBottomLeftRadius: RADII.leaf,
} as const;

export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 23, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
export const MAX_FONT_SCALE = 2;

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F9FAFB',
  surfaceStrong: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  text: '#111827',
  textSecondary: '#636A77',
  primary: '#15803D',
  primaryTint: '#F0FDF4',
  onPrimary: '#FFFFFF',
  danger: '#B91C1C',
  inverseSurface: '#1F2937',
  inverseText: '#F9FAFB',
  inversePrimary: '#86EFAC',
  branch: '#8A5A36',
  backdrop: '#090F1E8C',
  shadow: '#1118271A',
};
export type ColorName = keyof typeof LIGHT_COLORS;

/** `upcoming` is due within a week. `expiring` is archived or about to be. */
export type LeafTone = 'pending' | 'upcoming' | 'due' | 'expiring';
export type Tone = LeafTone | 'neutral' | 'danger';

interface SeasonPalette {
  canopy: string;
  ground: string;
  /** Shades for pending leaves. They differ from the `due` and `expiring` outlines. */
  foliage: readonly [string, string, string];
  /** Blossom, sun, berries or snow. */
  accent: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, { fill: string; outline: string; text: string }>;
  seasons: Record<Season, SeasonPalette>;
}

const FOLIAGE = {
  spring: ['#4ADE80', '#86E08F', '#34C979'],
  summer: ['#22C55E', '#15AB64', '#4ADE80'],
  autumn: ['#6B9B37', '#4F8A3C', '#B5482F'],
  winter: ['#2F9E8A', '#5EC4B0', '#23806F'],
} as const;

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    pending: { fill: '#F0FDF4', outline: '#22C55E', text: '#15803D' },
    upcoming: { fill: '#F7FEE7', outline: '#A3C614', text: '#4D7C0F' },
    due: { fill: '#FFF7ED', outline: '#F59E0B', text: '#C2410C' },
    expiring: { fill: '#FAF5EE', outline: '#C4A484', text: '#7C5A3A' },
    neutral: { fill: '#F3F4F6', outline: '#D1D5DB', text: '#4B5563' },
    danger: { fill: '#FEF2F2', outline: '#EF4444', text: '#B91C1C' },
  },
  seasons: {
    spring: { canopy: '#FDF2F8', ground: '#F3FAE8', foliage: FOLIAGE.spring, accent: '#F9A8D4' },
    summer: { canopy: '#F0FDF4', ground: '#FAF5EE', foliage: FOLIAGE.summer, accent: '#FDE047' },
    autumn: { canopy: '#FFF4E5', ground: '#FBF2E6', foliage: FOLIAGE.autumn, accent: '#DC5A2B' },
    winter: { canopy: '#EFF6FF', ground: '#F1F5F9', foliage: FOLIAGE.winter, accent: '#BFDBFE' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#111827',
    surface: '#1F2937',
    surfaceStrong: '#273344',
    border: '#374151',
    borderStrong: '#4B5563',
    text: '#F9FAFB',
    textSecondary: '#9CA3AF',
    primary: '#4ADE80',
    primaryTint: '#132E27',
    onPrimary: '#052E16',
    danger: '#FCA5A5',
    inverseSurface: '#F3F4F6',
    inverseText: '#111827',
    inversePrimary: '#166534',
    branch: '#A9754B',
    backdrop: '#000000A6',
    shadow: '#00000066',
  },
  tones: {
    pending: { fill: '#132E27', outline: '#22C55E', text: '#4ADE80' },
    upcoming: { fill: '#222E1E', outline: '#A3C614', text: '#BEF264' },
    due: { fill: '#33271B', outline: '#F59E0B', text: '#FDBA74' },
    expiring: { fill: '#2A2626', outline: '#A98865', text: '#DCC3A5' },
    neutral: { fill: '#273344', outline: '#4B5563', text: '#D1D5DB' },
    danger: { fill: '#371D26', outline: '#F87171', text: '#FCA5A5' },
  },
  seasons: {
    spring: { canopy: '#261F33', ground: '#1B2A24', foliage: FOLIAGE.spring, accent: '#F9A8D4' },
    summer: { canopy: '#132628', ground: '#242226', foliage: FOLIAGE.summer, accent: '#FDE68A' },
    autumn: { canopy: '#272122', ground: '#2C2420', foliage: FOLIAGE.autumn, accent: '#F0784A' },
    winter: { canopy: '#16233B', ground: '#232F42', foliage: FOLIAGE.winter, accent: '#E0ECFF' },
  },
};

export const KIND_COLORS: Record<LeafKind, string> = {
  event: '#D6409F',
  trip: '#035DF9',
  note: '#6B7280',
  place: '#0D9488',
  product: '#7C3AED',
  parcel: '#A16207',
  recipe: '#F64200',
  article: '#0284C7',
  code: '#E11D48',
  custom: '#16A34A',
};

/** For what ignores the colour scheme: badges, barcodes and controls over an image. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  red: '#DC2626',
  scrim: '#00000080',
} as const;

/** Returns the kind's colour at 10% opacity, as a background in either scheme. */
export function getKindTint(kind: LeafKind): string {
  return `${KIND_COLORS[kind]}1A`;
}
