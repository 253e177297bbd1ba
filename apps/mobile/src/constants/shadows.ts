export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)' },
  raised: { boxShadow: '0 4px 10px rgba(0, 0, 0, 0.08)' },
  bar: { boxShadow: '0 -4px 10px rgba(0, 0, 0, 0.06)' },
} as const;
