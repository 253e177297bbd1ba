export const VerificationCard = () => null;
