export const OwnerPgList = () => null;
