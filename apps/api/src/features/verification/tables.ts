export type VerificationTables = object;
