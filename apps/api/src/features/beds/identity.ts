import { createHash } from 'node:crypto';
import type { Day } from '@pg-booking/shared/rules/dates';
import { withPlainDigits } from '@pg-booking/shared/rules/digits';

/** A name or room number without the case and punctuation that people vary. */
export const bare = (text: string) =>
  withPlainDigits(text)
    .toLowerCase()
    .replace(/[\s.'’–-]/g, '');

/** A digest, so that a name that was corrected or erased is not kept. */
export const entryDigest = (name: string, roomNumber: string, checkIn: Day) =>
  createHash('sha256')
    .update(`${bare(name)}|${bare(roomNumber)}|${checkIn}`)
    .digest('base64url');

/** A name's words without what spellings differ in: Preeti and Priti agree, Asha and Usha do not. */
export const nameSounds = (name: string) =>
  name
    .split(/[\s.]+/)
    .map(bare)
    .filter(Boolean)
    .map((word) => ({
      isInitial: /^\p{L}$/u.test(word),
      sound: word.replace(/(?!^)[aeiouhy\p{M}]/gu, '').replace(/(\p{L})\1+/gu, '$1'),
    }));

type NameSounds = ReturnType<typeof nameSounds>;

/** Whether every word of the shorter name is in the longer, in any order, whole or as an initial. */
export function soundAlike(one: NameSounds, other: NameSounds) {
  const [shorter, longer] = one.length <= other.length ? [one, other] : [other, one];
  const unmatched = [...longer];
  return shorter.every((word) => {
    const at = unmatched.findIndex(({ sound, isInitial }) =>
      isInitial || word.isInitial ? sound[0] === word.sound[0] : sound === word.sound,
    );
    return at >= 0 && unmatched.splice(at, 1).length > 0;
  });
}
