export const SaveButton = (_props: { pgId: string }) => null;
