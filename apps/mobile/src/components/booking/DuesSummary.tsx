export const DuesSummary = (_props: { type: 'day' | 'month' }) => null;
