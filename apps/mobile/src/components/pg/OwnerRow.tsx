export const OwnerRow = (_props: { pgId: string }) => null;
