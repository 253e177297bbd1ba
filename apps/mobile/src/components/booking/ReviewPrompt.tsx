export const ReviewPrompt = (_props: { booking: { id: string; status: string } }) => null;
