import type { Page } from 'playwright-core';
import { fill, press, type startJourney } from './harness';

type Open = Awaited<ReturnType<typeof startJourney>>['open'];

export async function openConsole(open: Open, { phone, password }: { phone: string; password: string }) {
  const page = await open('/console/', { width: 1280 });
  await fill(page, 'Phone number', phone);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
  return page;
}

export async function decide(page: Page, label: string, reason?: string) {
  await press(page, label);
  const dialog = page.getByRole('dialog');
  if (reason) await dialog.getByLabel('Reason').fill(reason);
  await dialog.getByRole('button', { name: label }).click();
  await dialog.waitFor({ state: 'detached' });
}
