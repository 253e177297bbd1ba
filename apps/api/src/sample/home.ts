import { cityById } from '@pg-booking/shared/places/cities';
import type { Gender } from '@pg-booking/shared/schemas/kinds';
import type { Caller } from '../features/accounts/caller';
import { addVerifiedOwner, addWaitingOwner, ALL_STORIES, openingDay, runPg, type Stage } from './business';
import { SAMPLE_OWNER_PHONE, SAMPLE_SEEKER_PHONE } from './people';
import { perform } from './perform';
import { settle } from './settle';
import { daysAgo } from './stays';
import { REPLY_TEXT, SUPPORT_TEXT } from './words';

export const HOME_CITY = cityById('pune')!;

/** The sample seeker lives one story at each of the first few, so those take women. */
const HOME_PGS: Gender[] = ['women', 'coed', 'women', 'coed', 'women', 'women', 'men', 'men', 'coed', 'men'];

/** Gives the sample owner and operator something to read and to decide. */
async function fillDesks(stage: Stage, owner: Caller, seeker: Caller) {
  const { ctx } = stage;
  for (const { id } of await ctx.db.selectFrom('reviews').select('id').where('stars', '<=', 3).execute())
    await perform(ctx, owner, '/reviews/:id/reply', { id, method: 'PUT', body: { text: REPLY_TEXT } });
  await perform(ctx, seeker, '/feedback', { body: { target: 'support', text: SUPPORT_TEXT } });
  await addWaitingOwner({ ...stage, ctx: daysAgo(ctx, 1) });
}

/** The PGs of the people who can sign in to the demo. */
export async function runHomePgs(stage: Stage, count: number, onPg: () => void) {
  const { ctx, people } = stage;
  const seeker = await people.add(openingDay(ctx), 'seeker', {
    phone: SAMPLE_SEEKER_PHONE,
    name: people.newName('women'),
  });
  const owner = await addVerifiedOwner(stage, SAMPLE_OWNER_PHONE);
  const reviewers = [];
  for (const [at, gender] of HOME_PGS.slice(0, count).entries()) {
    const story = ALL_STORIES[at];
    const plan = {
      owner,
      city: HOME_CITY,
      gender,
      stays: 8,
      isBusy: at % 2 === 0,
      lead: story && { seeker, story },
    };
    reviewers.push(...(await runPg(stage, plan)));
    onPg();
  }
  await settle(stage, reviewers);
  await fillDesks(stage, owner, seeker);
}
