export const DuesPanel = (_props: { booking: { id: string } }) => null;
