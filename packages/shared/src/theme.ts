/** The look's values, for the app and the console alike. LOOK.md says where each is used. */
export const COLORS = {
  brand: { DEFAULT: '#274B46', fill: '#376A63', tint: '#EBF0EF' },
  ink: { DEFAULT: '#1A1A1A', fill: '#191313' },
  muted: '#65676B',
  page: '#FFFFFF',
  panel: '#F9FAFB',
  well: '#F3F4F6',
  line: { DEFAULT: '#E5E7EB', field: '#858585', handle: '#D1D5DB' },
  star: { DEFAULT: '#FDB022', input: '#D97706' },
  danger: { DEFAULT: '#B91C1C', tint: '#FEE2E2' },
  waiting: { DEFAULT: '#A16207', tint: '#FEF9C3' },
  good: { DEFAULT: '#15803D', tint: '#DCFCE7' },
  info: { DEFAULT: '#1D4ED8', tint: '#DBEAFE' },
  quiet: { DEFAULT: '#4B5563', tint: '#F3F4F6' },
  caution: { DEFAULT: '#92400E', tint: '#FFFBEB' },
} as const;
