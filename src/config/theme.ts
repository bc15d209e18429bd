/** Design tokens. tailwind.config.js turns them into classes; import them only where a class cannot be used. */

export const colors = {
  page: '#FAFBF9',
  card: '#FFFFFF',
  fill: '#EFF3EE',
  tint: '#E2EDE7',
  skeleton: '#E7ECE6',
  disabled: '#DEE6DD',
  ink: '#14201A',
  secondary: '#3D4A43',
  muted: '#5F6C65',
  inverse: '#FFFFFF',
  primary: '#1E5C47',
  'primary-pressed': '#174836',
  success: '#1F7A4D',
  warning: '#8A5A00',
  danger: '#B3402E',
  'danger-pressed': '#8F2E1E',
  star: '#D9930D',
  line: 'rgba(20, 32, 26, 0.1)',
  scrim: 'rgba(20, 32, 26, 0.45)',
  glass: 'rgba(255, 255, 255, 0.92)',
  'green-ink': '#17603C',
  'amber-ink': '#7A4F00',
  'red-ink': '#8F2E1E',
  'blue-ink': '#235A83',
  'green-fill': '#E3F3E8',
  'amber-fill': '#FDF1D3',
  'red-fill': '#FBE7E2',
  'blue-fill': '#E1EDF6',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  green: [colors['green-fill'], '#CFE9D8'],
  amber: [colors['amber-fill'], '#F9E3AC'],
  red: [colors['red-fill'], '#F6D2C9'],
  statusBar: ['rgba(250, 251, 249, 0.92)', 'rgba(250, 251, 249, 0)'],
  pictureCaption: ['rgba(20, 32, 26, 0)', 'rgba(20, 32, 26, 0.8)'],
} as const;

export const avatarColors = ['#1E5C47', '#A5502F', '#6B5A36', '#235A83', '#7A3E5D'] as const;

/** Devanagari vowel marks extend above and below the Latin line box, so it has its own line height. */
export const typeScale = {
  display: { size: 30, lineHeight: 35, tracking: -0.9, devanagariLineHeight: 44 },
  headline: { size: 23, lineHeight: 28, tracking: -0.6, devanagariLineHeight: 35 },
  title: { size: 17, lineHeight: 22, tracking: -0.3, devanagariLineHeight: 26 },
  label: { size: 15, lineHeight: 20, tracking: -0.15, devanagariLineHeight: 23 },
  body: { size: 15, lineHeight: 22, tracking: -0.1, devanagariLineHeight: 24 },
  caption: { size: 13, lineHeight: 18, tracking: -0.05, devanagariLineHeight: 20 },
  micro: { size: 12, lineHeight: 16, tracking: -0.05, devanagariLineHeight: 19 },
  overline: { size: 11, lineHeight: 15, tracking: 1.4, devanagariLineHeight: 18 },
} as const;

export const fontFamilies = {
  inter: 'Inter_400Regular',
  'inter-medium': 'Inter_500Medium',
  'inter-semibold': 'Inter_600SemiBold',
} as const;

export const radii = { picture: 13, field: 14, tile: 18, card: 20, sheet: 28 } as const;

export const sizes = { gutter: 20, gap: 10, tabBar: 58, footer: 78 } as const;

export const durationsMs = { fade: 240, sheet: 300 } as const;

/** Upper bound for the system text-size multiplier. */
export const MAX_FONT_SCALE = 1.6;
