const LIGHT = {
  isDark: false,
  canvas: '#F8FAFC',
  card: '#FFFFFF',
  raised: ['#FFFFFF', '#F4F5F7'] as [string, string],
  well: '#F1F5F9',
  line: '#E2E8F0',
  frame: '#B0B0B0',
  outline: '#64748B',
  ink: '#0F172A',
  muted: '#475569',
  brand: '#4F46E5',
  brandWash: '#EEF2FF',
  good: '#047857',
  goodWash: '#D1FAE5',
  caution: '#B45309',
  cautionWash: '#FEF3C7',
  danger: '#B91C1C',
  dangerWash: '#FEE2E2',
  mutedWash: '#E2E8F0',
  onSolid: '#FFFFFF',
  onGradient: '#FFFFFF',
};

export type Palette = typeof LIGHT;

const DARK: Palette = {
  isDark: true,
  canvas: '#000000',
  card: '#121212',
  raised: ['#1C1C1E', '#141414'],
  well: '#0A0A0A',
  line: '#262626',
  frame: 'rgba(255,255,255,0.28)',
  outline: '#64748B',
  ink: '#F1F5F9',
  muted: '#94A3B8',
  brand: '#818CF8',
  brandWash: '#1E1B4B',
  good: '#34D399',
  goodWash: '#064E3B',
  caution: '#FBBF24',
  cautionWash: '#451A03',
  danger: '#F87171',
  dangerWash: '#450A0A',
  mutedWash: '#262626',
  onSolid: '#000000',
  onGradient: '#FFFFFF',
};

export const PALETTES = { light: LIGHT, dark: DARK };

export type ColorName = Exclude<keyof Palette, 'isDark' | 'raised'>;

/** A colour that has a wash to sit on. */
export type Tone = 'brand' | 'good' | 'caution' | 'danger' | 'muted';

export const GRADIENT = ['#4F46E5', '#7C3AED', '#DB2777'] as const;

/** The same in both themes. */
export const FIXED = {
  paper: '#FFFFFF',
  onPaper: '#0F172A',
  selectionOnPaper: '#4F46E5',
  fieldOnPaper: 'rgba(79,70,229,0.14)',
  highlight: '#FFD600',
  match: 'rgba(255,214,0,0.4)',
  currentMatch: 'rgba(234,88,12,0.45)',
  redaction: '#000000',
  scrim: 'rgba(0,0,0,0.5)',
  outsideCrop: 'rgba(0,0,0,0.45)',
  edge: '#22D3EE',
  headerButton: 'rgba(0,0,0,0.15)',
  headerButtonBorder: 'rgba(255,255,255,0.4)',
  gold: '#F5C842',
  onGold: '#3D2C00',
} as const;

/** Squares behind white icons. */
export const TILE_COLORS = {
  violet: '#7C3AED',
  green: '#059669',
  blue: '#2563EB',
  red: '#DC2626',
  purple: '#9333EA',
  orange: '#EA580C',
  cyan: '#0891B2',
  brown: '#8B5E3C',
  gold: '#B8860B',
} as const;

/** Android picks a bundled font by its family's name alone, so each weight is a family. */
export const TYPE = {
  heading: { fontFamily: 'Inter_800ExtraBold', fontSize: 22, letterSpacing: -0.5 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 20 },
  button: { fontFamily: 'Inter_700Bold', fontSize: 16 },
  field: { fontFamily: 'Inter_500Medium', fontSize: 16 },
  reading: { fontFamily: 'Inter_400Regular', fontSize: 17, lineHeight: 27 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  tile: { fontFamily: 'Inter_700Bold', fontSize: 15 },
  group: { fontFamily: 'Inter_600SemiBold', fontSize: 15 },
  name: { fontFamily: 'Inter_600SemiBold', fontSize: 14 },
  hint: { fontFamily: 'Inter_600SemiBold', fontSize: 13 },
  tab: { fontFamily: 'Inter_700Bold', fontSize: 13 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12 },
  badge: { fontFamily: 'Inter_700Bold', fontSize: 11 },
} as const;

export const RADIUS = {
  page: 4,
  thumbnail: 8,
  notice: 10,
  field: 12,
  choice: 14,
  card: 16,
  header: 18,
  dialog: 20,
  sheet: 24,
  round: 999,
} as const;

export const GUTTER = 16;
export const TAB_GUTTER = 10;
export const TOUCH_TARGET = 48;

export const SHADOW = {
  dock: { boxShadow: '0 6px 16px rgba(0,0,0,0.13)' },
  floating: { boxShadow: '0 6px 14px rgba(0,0,0,0.25)' },
  page: { boxShadow: '0 1px 4px rgba(0,0,0,0.2)' },
} as const;
