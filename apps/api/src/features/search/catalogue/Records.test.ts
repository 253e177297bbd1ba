import { expect, test } from 'vitest';
import { seededRandom } from '../../../sample/random';
import { NAME_KEY, PHOTO, Records, RUNS } from './Records';

test('records read back as last written, and replaced ones do not pile up', () => {
  const random = seededRandom('records');
  const records = new Records();
  const written: { runs: number[]; name: string }[] = [];
  for (let write = 0; write < 2000; write++) {
    const slot = write < 50 ? write : random.between(0, 49);
    const runs = Array.from({ length: random.between(0, 9) }, () => random.between(0, 3_000_000));
    const name = 'आशा pg'.slice(0, random.between(0, 6));
    written[slot] = { runs, name };
    records.set(slot, [[write], runs, Buffer.from(name), Buffer.from('pin'), Buffer.from(name)]);
  }

  written.forEach(({ runs, name }, slot) => {
    const [first, end] = [RUNS, RUNS + 1].map((part) => records.firstWordOf(slot, part));
    expect([...records.words.subarray(first, end)]).toEqual(runs);
    expect([NAME_KEY, PHOTO].map((part) => records.textOf(slot, part, 'utf8'))).toEqual([name, name]);
  });
  expect(records.bytes.length).toBeLessThan(50 * 120);
});
