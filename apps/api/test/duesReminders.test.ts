import { expect, test } from 'vitest';
import { givenResident, toldOf } from './duesWorld';
import { startWorld } from './world';

const world = await startWorld();

/** Paid up to February, with the jobs last run on 5 March. */
async function givenRentDueOn10March() {
  const resident = await givenResident(world);
  await resident.pay({ amount: 16000 });
  await world.setDay('2027-03-05');
  await world.runJobs();
  const earlier = (await toldOf(resident.seeker, 'rentDue')).length;

  async function remindersBy(day: string, hour = 10) {
    await world.setDay(day, hour);
    await world.runJobs();
    return (await toldOf(resident.seeker, 'rentDue')).slice(earlier);
  }
  return { ...resident, remindersBy };
}

const COMING = 'Rent of ₹8,000 at Lakeview PG is due on 10 Mar.';

test('reminders go once each at 09:00, three days before and on the day', async () => {
  const { remindersBy } = await givenRentDueOn10March();
  expect(await remindersBy('2027-03-07', 8)).toEqual([]);
  expect(await remindersBy('2027-03-07', 9)).toEqual([COMING]);
  expect(await remindersBy('2027-03-10', 8)).toEqual([COMING]);
  await remindersBy('2027-03-10', 9);
  expect(await remindersBy('2027-03-20')).toEqual([
    COMING,
    'Rent of ₹8,000 at Lakeview PG is due today, 10 Mar.',
  ]);
});

test.each([
  ['2027-03-08', COMING],
  ['2027-03-11', 'Rent of ₹8,000 at Lakeview PG was due on 10 Mar.'],
])('a server that is down until %s sends only the latest reminder', async (day, text) => {
  const { remindersBy } = await givenRentDueOn10March();
  await remindersBy(day);
  expect(await remindersBy(day, 11)).toEqual([text]);
});

test('a reminder for prepaid rent says so', async () => {
  const { pay, remindersBy } = await givenRentDueOn10March();
  await pay();
  expect(await remindersBy('2027-03-07')).toEqual([
    'Your rent due on 10 Mar at Lakeview PG is already paid.',
  ]);
});

test('no reminder goes for a month after the stay ends', async () => {
  const { owner, path, remindersBy } = await givenRentDueOn10March();
  await owner.must.post(`${path}/complete`, { endOn: '2027-03-10', reason: 'Moving out' });
  expect(await remindersBy('2027-03-07')).toEqual([]);
  expect(await remindersBy('2027-03-10')).toEqual([]);
});
