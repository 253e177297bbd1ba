export const ReviewsSection = (_props: { pgId: string }) => null;
