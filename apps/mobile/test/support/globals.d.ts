import type * as Jest from '@jest/globals';

declare global {
  const jest: typeof Jest.jest;
  const test: typeof Jest.test;
  const describe: typeof Jest.describe;
  const expect: typeof Jest.expect;
  const beforeAll: typeof Jest.beforeAll;
  const beforeEach: typeof Jest.beforeEach;
  const afterEach: typeof Jest.afterEach;
  const afterAll: typeof Jest.afterAll;
}
