import { fork } from 'node:child_process';
import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { givenResident, toldOf } from './duesWorld';
import { postgresUrl, startWorld } from './world';

const world = await startWorld();

const atOnce = <Result>(times: number, work: (at: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: times }, (_, at) => work(at)));

async function startJobProcess() {
  const { db, uploadsDir } = world.services;
  const { rows } = await sql`SELECT current_database() AS name`.execute(db);
  const args = [new URL(rows[0].name, postgresUrl).href, uploadsDir];
  const child = fork('apps/api/test/jobProcess.ts', args, { execArgv: ['--import', 'tsx'] });
  onTestFinished(() => void child.kill());
  await once(child, 'message');
  return (now) => {
    child.send(now);
    return once(child, 'message');
  };
}

test('job runners racing in three processes send each reminder once', async () => {
  const others = await atOnce(2, startJobProcess);
  const residents = [await givenResident(world), await givenResident(world)];
  for (const day of ['2027-01-07', '2027-01-10', '2027-02-08']) {
    await world.setDay(day);
    const now = await world.control.now();
    await Promise.all([...others.map((runJobs) => runJobs(now)), atOnce(4, () => world.runJobs())]);
  }
  for (const { seeker } of residents) expect(await toldOf(seeker, 'rentDue')).toHaveLength(3);
});

test('racing refunds never pass the credit', async () => {
  const { pay, adjust } = await givenResident(world);
  await pay();
  const replies = await atOnce(8, () => adjust('refund', 5000));
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
});

test('receipts made at once across an owner’s PGs are numbered without gaps', async () => {
  const first = await givenResident(world);
  const second = await givenResident(world, { owner: first.owner });
  const payments = await atOnce(8, (at) => (at % 2 ? first : second).pay({ amount: 100 + at }));
  expect(payments.map(({ receiptNumber }) => receiptNumber).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('Who owes, read while payments are being recorded, ends up with all of them', async () => {
  const { owner, pay } = await givenResident(world);
  await world.setDay('2027-01-11');
  for (let round = 1; round <= 10; round++) {
    await Promise.all([
      pay({ amount: 100, confirmed: true }),
      atOnce(4, () => owner.must.get('/owner/dues')),
    ]);
    expect(await owner.must.get('/owner/dues')).toMatchObject({ outstanding: 8000 - 100 * round });
  }
});
