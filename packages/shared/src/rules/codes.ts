export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 5;
export const RESEND_AFTER_SECONDS = 30;
export const MAX_SENDS_PER_HOUR = 5;
export const MAX_WRONG_GUESSES = 5;
