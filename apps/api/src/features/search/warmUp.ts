import type { Services } from '../../context';
import { currentCatalogue } from './catalogue/current';
import { writeMissingListings } from './listings';

/** Run before listening, so that the first search is complete and as quick as the rest. */
export async function warmUpSearch(services: Services) {
  await writeMissingListings(services);
  const { rankings } = await currentCatalogue(services.db);
  for (const ranking of Object.values(rankings)) ranking.ranks();
}
