import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { hashPassword, MAX_HASHES_WAITING } from './hashing';

const argon2 = vi.hoisted(() => ({ hash: vi.fn() }));
vi.mock('@node-rs/argon2', () => argon2);

test('a flood is hashed one at a time, and what would wait too long is told to come back', async () => {
  let [running, mostAtOnce] = [0, 0];
  argon2.hash.mockImplementation(async () => {
    mostAtOnce = Math.max(mostAtOnce, ++running);
    await setImmediate();
    running--;
    return 'hashed';
  });

  const flood = Array.from({ length: MAX_HASHES_WAITING }, () => hashPassword('Abc@12345'));
  await expect(hashPassword('Abc@12345')).rejects.toMatchObject({ code: 'rate_limited' });
  await Promise.all(flood);

  expect(mostAtOnce).toBe(1);
  expect(await hashPassword('Abc@12345')).toBe('hashed');
});
