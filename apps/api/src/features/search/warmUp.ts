import type { Services } from '../../context';
import { currentCatalogue } from './catalogue/current';
import { writeMissingListings } from './listings';

/** Run before listening, so that the first search is complete and as quick as the rest. */
export async function warmUpSearch(services: Services) {
  await writeMissingListings(services);
  await currentCatalogue(services.db);
}
