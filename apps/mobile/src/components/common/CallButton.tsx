export const CallButton = (_props: { phone: string; label: string; isSample?: boolean }) => null;
