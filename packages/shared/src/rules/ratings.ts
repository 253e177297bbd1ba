import { sumOf } from './money';

export const STAR_SCALE = [5, 4, 3, 2, 1] as const;

export const PARTS = ['food', 'cleanliness', 'safety', 'helpfulness'] as const;
export type Part = (typeof PARTS)[number];
export const PART_LABELS: Record<Part, string> = {
  food: 'Food',
  cleanliness: 'Cleanliness',
  safety: 'Safety',
  helpfulness: 'Owner’s helpfulness',
};

/** With fewer answers a figure says little, and points at whoever gave it. */
const MIN_ANSWERS = 3;

/** "Best reviewed" starts every PG with these imagined votes, so that a few real ones move it only a little. */
const PRIOR = { votes: 5, stars: 3.5 };

export type Scores = Record<Part, number | null> & { stars: number; depositReturned: boolean | null };

type Counter =
  | `stars${number}`
  | `${Part}${'Sum' | 'Answers'}`
  | `deposit${'Returned' | 'Answers'}`
  | 'voters'
  | 'voteSum';

/** Whole-number counts from which every figure follows. They add up, so a change never rereads a PG's reviews. */
export type Tally = Partial<Record<Counter, number>>;

/** What one person's visible reviews of a PG, oldest first, add to its tally. Only their latest is a vote. */
export function tallyOfPerson(reviews: Scores[]) {
  const latest = reviews.at(-1);
  const tally: Tally = latest ? { voters: 1, voteSum: latest.stars } : {};
  const add = (counter: Counter, amount = 1) => (tally[counter] = (tally[counter] ?? 0) + amount);
  for (const review of reviews) {
    add(`stars${review.stars}`);
    for (const part of PARTS) {
      add(`${part}Sum`, review[part] ?? 0);
      add(`${part}Answers`, Number(review[part] !== null));
    }
    add('depositReturned', Number(review.depositReturned === true));
    add('depositAnswers', Number(review.depositReturned !== null));
  }
  return tally;
}

export function replaceInTally(whole: Tally, before: Tally, after: Tally): Tally {
  const counters = Object.keys({ ...whole, ...before, ...after }) as Counter[];
  return Object.fromEntries(
    counters.map((counter) => [
      counter,
      (whole[counter] ?? 0) - (before[counter] ?? 0) + (after[counter] ?? 0),
    ]),
  );
}

const toOneDecimal = (sum: number, count: number) => (count ? Math.round((sum * 10) / count) / 10 : 0);

export function figuresOf(tally: Tally) {
  const { voters = 0, voteSum = 0, depositReturned = 0, depositAnswers = 0 } = tally;
  const bars = STAR_SCALE.map((stars) => ({ stars, count: tally[`stars${stars}`] ?? 0 }));
  const ratingCount = sumOf(bars, ({ count }) => count);
  const parts = PARTS.flatMap((part) => {
    const answers = tally[`${part}Answers`] ?? 0;
    return answers < MIN_ANSWERS
      ? []
      : [{ part, answers, average: toOneDecimal(tally[`${part}Sum`] ?? 0, answers) }];
  });
  return {
    ratingAvg: toOneDecimal(
      sumOf(bars, ({ stars, count }) => stars * count),
      ratingCount,
    ),
    ratingCount,
    bestScore: voters ? (voteSum + PRIOR.votes * PRIOR.stars) / (voters + PRIOR.votes) : 0,
    bars,
    parts,
    deposit: depositAnswers < MIN_ANSWERS ? null : { returned: depositReturned, answers: depositAnswers },
  };
}
