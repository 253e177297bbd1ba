import { createHash } from 'node:crypto';

/** Repeatable choices: the same seed always gives the same run. */
export function seededRandom(seed: string) {
  let draws = 0;
  const fraction = () => createHash('md5').update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (low: number, high: number) => low + Math.floor(fraction() * (high - low + 1));
  return {
    fraction,
    /** A whole number, ends included. */
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <T>(options: readonly T[]) => options[between(0, options.length - 1)] as T,
    /** Favours the start of the list. */
    pickEarly: <T>(options: readonly T[]) => options[Math.floor(fraction() ** 3 * options.length)] as T,
  };
}

export type Random = ReturnType<typeof seededRandom>;
