import type { Control } from '@pg-booking/fake-api/control';

/** Put there by the test environment. */
export const { url, control } = (globalThis as unknown as { fakeApi: { url: string; control: Control } })
  .fakeApi;
