import { CITIES, type City } from '@pg-booking/shared/places/cities';
import { gender } from '@pg-booking/shared/schemas/kinds';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { hashPassword } from '../features/accounts/hashing';
import { addVerifiedOwner, openingDay, runPg, type Stage } from './business';
import { copyPgs } from './copies';
import { HOME_CITY, runHomePgs } from './home';
import { samplePeople } from './people';
import { storePictures } from './pictures/stored';
import { seededRandom, type Random } from './random';
import { settle } from './settle';

const PGS_PER_OWNER = 2;
/** Living through a PG's stays by the rules is slow, so a large sample repeats this many under other names. */
const ORIGINALS = 28;

interface SampleOptions {
  pgs: number;
  seed: number;
  /** Lets people sign in to the sample accounts. Only the demo gives one. */
  password?: string;
  onProgress(done: number): void;
}

/** Each city gets one owner, and the rest favour the big cities. */
function cityChooser(random: Random, cities: readonly City[]) {
  let owners = 0;
  return (): City => cities[owners++] ?? random.pickEarly(cities);
}

async function runOtherPgs(stage: Stage, count: number, nextCity: () => City, onPg: () => void) {
  const reviewers = [];
  for (let first = 0; first < count; first += PGS_PER_OWNER) {
    const [owner, city] = [await addVerifiedOwner(stage), nextCity()];
    for (let at = first; at < Math.min(count, first + PGS_PER_OWNER); at++) {
      const plan = { owner, city, gender: gender.options[at % 3]!, stays: 4 + (at % 4) };
      reviewers.push(...(await runPg(stage, plan)));
      onPg();
    }
  }
  await settle(stage, reviewers);
}

/** Fills an empty database, through the API's own handlers. Call it inside a transaction. */
export async function fillSample(ctx: Context, { pgs, seed, password, onProgress }: SampleOptions) {
  const random = seededRandom(String(seed));
  const people = samplePeople(random, password ? await hashPassword(password) : null);
  const operator = await people.add(openingDay(ctx), 'admin');
  const stage = { ctx, random, people, operator, choosePhotos: await storePictures(ctx, random, pgs) };
  // In the demo, the sample owner can answer any request made in the home city.
  const nextCity = cityChooser(random, password ? CITIES.filter((city) => city !== HOME_CITY) : CITIES);
  let done = 0;
  const onPg = () => onProgress(++done);

  await runHomePgs(stage, pgs, onPg);
  const since = newId();
  await runOtherPgs(stage, Math.min(ORIGINALS, pgs - done), nextCity, onPg);
  await copyPgs(stage, { since, count: pgs - done, nextCity, onPg });
}
