export const StayOffers = (_props: { pgId: string }) => null;
