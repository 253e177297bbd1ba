const MIN_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const lengthOf = (password: string) => Array.from(password).length;

const NEEDS = [
  { label: `At least ${MIN_LENGTH} characters`, isMet: (text: string) => lengthOf(text) >= MIN_LENGTH },
  { label: 'An upper-case letter', isMet: (text: string) => /\p{Lu}/u.test(text) },
  { label: 'A lower-case letter', isMet: (text: string) => /\p{Ll}/u.test(text) },
  { label: 'A digit', isMet: (text: string) => /\p{Nd}/u.test(text) },
  { label: 'A symbol', isMet: (text: string) => /[\p{P}\p{S}]/u.test(text) },
];

export const passwordChecklist = (password: string) =>
  NEEDS.map(({ label, isMet }) => ({ label, met: isMet(password) }));

/** Why the password cannot be used, or null if it can. */
export function passwordProblem(password: string) {
  if (lengthOf(password) > MAX_PASSWORD_LENGTH) {
    return `A password can have at most ${MAX_PASSWORD_LENGTH} characters.`;
  }
  const missing = passwordChecklist(password).filter(({ met }) => !met);
  if (missing.length === 0) return null;
  return `That password is too weak. It needs ${missing.map(({ label }) => label.toLowerCase()).join(', ')}.`;
}
