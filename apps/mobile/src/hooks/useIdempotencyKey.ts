import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

/** One key for every try at a save, so a retry after a lost reply creates nothing twice. Renew it after success. */
export function useIdempotencyKey() {
  const [idempotencyKey, setKey] = useState(() => nanoid());
  return { idempotencyKey, renewKey: () => setKey(nanoid()) };
}
