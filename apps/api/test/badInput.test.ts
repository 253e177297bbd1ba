import { fillPath } from '@pg-booking/shared/contract';
import { routes } from '@pg-booking/shared/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { endpoints } from '../src/endpoints';
import { startWorld } from './world';

const world = await startWorld();
const place = await world.givenLivePg();
const { seeker, booking } = await world.givenConfirmedStay(place, { type: 'month' });
const callers = {
  public: seeker,
  signedIn: seeker,
  seeker,
  owner: place.owner,
  admin: await world.givenOperator(),
};
const { paths } = (await world.visitor.get('/openapi.json')).body;

const ODD = [
  null,
  '',
  ' ',
  'a\0b',
  '%_\\\'"',
  '😀',
  'x'.repeat(3000),
  -1,
  0,
  1.5,
  1e12,
  true,
  [],
  {},
  '2027-02-30',
  '9999-12-31',
];
const IDS = [place.pg.id, booking.id, place.rooms[0].id];

/** Mostly a plausible value, so that requests get past the other fields and into the handler. */
function valuesFor(schema) {
  const plausible = schema.enum ??
    {
      integer: [1, 2],
      number: [18.5, 73.8],
      boolean: [true, false],
      string: { date: ['2027-03-01', '2027-03-20'], uuid: IDS }[schema.format] ?? ['pune', '2027-03'],
    }[schema.type] ?? [undefined];
  return fc.oneof(
    { arbitrary: fc.constantFrom(...plausible), weight: 5 },
    { arbitrary: fc.constantFrom(...ODD), weight: 1 },
  );
}

const samplesOf = (fields) =>
  fc.sample(fc.record(Object.fromEntries(fields.map(([name, schema]) => [name, valuesFor(schema)]))), {
    seed: 7,
    numRuns: 8,
  });

test('the server and the contract list the same routes', () => {
  expect(new Set(endpoints.map(({ route }) => route))).toEqual(new Set(Object.values(routes)));
});

test.each(Object.entries(routes))('odd input to %s never answers 500', async (_, route) => {
  const { parameters, requestBody } =
    paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method.toLowerCase()];
  const queries = samplesOf(
    parameters.filter((each) => each.in === 'query').map(({ name, schema }) => [name, schema]),
  );
  const bodies = samplesOf(Object.entries(requestBody?.content['application/json']?.schema.properties ?? {}));
  const id = route.path.includes('/bookings/') ? booking.id : place.pg.id;

  for (const [at, query] of queries.entries()) {
    const params = new Proxy({}, { get: () => (at === 0 ? 'no\0such' : id) });
    const path = `${fillPath(route.path, params)}?${new URLSearchParams(query)}`;
    const body = route.method === 'GET' ? undefined : bodies[at];
    const { status } = await callers[route.access].send({ method: route.method, path, body });
    expect(status, `${path} ${JSON.stringify(body)}`.slice(0, 500)).toBeLessThan(500);
  }
});

test.each([
  ['malformed JSON', '{"pgId":', 400],
  ['a list', '[]', 422],
  ['deep nesting', `{"note":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 422],
  ['an oversized body', JSON.stringify({ note: 'x'.repeat(300_000) }), 413],
])('%s is refused with a message', async (_, body, status) => {
  const someone = await world.givenSeeker();
  expect(await someone.post('/bookings', body)).toMatchObject({
    status,
    body: { message: expect.any(String) },
  });
  expect((await someone.must.get('/bookings')).items).toEqual([]);
});
