import type { TextStyle } from 'react-native';

export const colors = {
  brand: '#1a237e',
  brandTint: '#eef2ff',
  page: '#f4f6fa',
  card: '#ffffff',
  inset: '#f8fafc',
  line: '#e5e7eb',
  fieldBorder: '#d1d5db',
  text: '#111827',
  label: '#374151',
  /** Only on cards; on the page it has less than 4.5:1 contrast. */
  muted: '#6b7280',
  secondary: '#475569',
  success: '#047857',
  warning: '#b45309',
  danger: '#b91c1c',
  onBrand: '#ffffff',
  onBrandMuted: '#dbe2f9',
  onBrandFill: 'rgba(255, 255, 255, 0.18)',
  menu: '#102a82',
  menuRow: '#233b8c',
  backdrop: '#0f172a',
} as const;

export const tileColors = {
  indigo: colors.brand,
  green: colors.success,
  blue: '#0369a1',
  violet: '#4f46e5',
  pink: '#be185d',
  teal: '#0f766e',
} as const;

export const tones = {
  brand: { text: colors.brand, fill: colors.brandTint },
  done: { text: colors.success, fill: '#ecfdf5' },
  pending: { text: '#92400e', fill: '#fef3c7' },
  problem: { text: colors.danger, fill: '#fef2f2' },
  planned: { text: '#1d4ed8', fill: '#eff6ff' },
  neutral: { text: colors.secondary, fill: '#f1f5f9' },
} as const;
export type Tone = keyof typeof tones;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  card: 14,
  lg: 16,
  xl: 24,
} as const;

export const radii = {
  field: 12,
  card: 16,
  header: 18,
  sheet: 20,
  menu: 22,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  field: 52,
  iconBox: 40,
  maxContentWidth: 640,
} as const;

export const shadows = {
  card: '0 1px 4px rgba(26, 35, 126, 0.06)',
  raised: '0 2px 8px rgba(26, 35, 126, 0.1)',
} as const;

// One family per weight: Android does not map fontWeight to bundled font files.
export const fonts = {
  medium: 'Inter-Medium',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 28, color: colors.brand },
  title: { fontFamily: fonts.extraBold, fontSize: 18, color: colors.brand },
  figure: { fontFamily: fonts.extraBold, fontSize: 20, color: colors.text },
  button: { fontFamily: fonts.bold, fontSize: 16, color: colors.brand },
  rowTitle: { fontFamily: fonts.bold, fontSize: 14, color: colors.text },
  label: { fontFamily: fonts.bold, fontSize: 14, color: colors.label },
  input: { fontFamily: fonts.medium, fontSize: 16, color: colors.text },
  body: {
    fontFamily: fonts.medium,
    fontSize: 14,
    lineHeight: 20,
    color: colors.label,
  },
  caption: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 17,
    color: colors.secondary,
  },
  badge: { fontFamily: fonts.bold, fontSize: 12, color: colors.text },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** The upper limit of the system's text scale. */
export const MAX_FONT_SCALE = 2;
