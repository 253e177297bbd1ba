import type { createWorld } from './world';

type World = ReturnType<typeof createWorld>;

/** A one-night stay from today, with the clock moved on until it is Completed. */
export async function givenCompletedStay(
  world: World,
  ...[place, stay]: Parameters<World['givenConfirmedStay']>
) {
  const confirmed = await world.givenConfirmedStay(place, stay);
  await world.advance({ days: 2 });
  await world.runJobs();
  return confirmed;
}
