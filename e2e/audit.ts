import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { AxeResults, ElementContext, RunOptions } from 'axe-core';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { shot } from './harness';
import { findLayoutFaults, scaleText } from './inPage';

declare const axe: { run: (context: ElementContext, options: RunOptions) => Promise<AxeResults> };

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const AXE_OPTIONS: RunOptions = {
  resultTypes: ['violations'],
  // A card is read out as a summary of its text, which this rule takes for a mismatch.
  rules: { 'label-content-name-mismatch': { enabled: false } },
};
const SMALL_PHONE = { width: 320, height: 640 };

interface AuditOptions {
  /** A CSS selector for parts that are cut off by design, such as a map. */
  ignore?: string;
}

/** What axe finds serious or critical on the page. */
export async function accessFaults(page: Page) {
  // Run as a script of the tests, since the page's content policy allows no added script.
  await page.evaluate(readFileSync(AXE, 'utf8'));
  const { violations } = await page.evaluate((options) => axe.run('body', options), AXE_OPTIONS);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 160)}`),
    );
}

/** Enlarges what is on the page as a phone's font setting would: text grows and boxes do not. */
const setTextScale = (page: Page, scale: number) => page.evaluate(scaleText, scale);

/**
 * Checks the screen or sheet on top as it is, then on a small phone, then there with text at 200%.
 * Saves the last two as `screenshots/<name>-320.png` and `<name>-large.png`, and leaves the page as it was.
 */
export async function audit(page: Page, name: string, { ignore }: AuditOptions = {}) {
  const layoutFaults = async (state: string) =>
    (await page.evaluate(findLayoutFaults, ignore)).map((fault) => `${state}: ${fault}`);
  const viewport = page.viewportSize() ?? SMALL_PHONE;

  await shot(page, name);
  const faults = [...(await accessFaults(page)), ...(await layoutFaults(`${viewport.width} px`))];

  await page.setViewportSize(SMALL_PHONE);
  await shot(page, `${name}-320`);
  faults.push(...(await layoutFaults('320 px')));

  await setTextScale(page, 2);
  await shot(page, `${name}-large`);
  faults.push(...(await layoutFaults('200% text')));

  await setTextScale(page, 1);
  await page.setViewportSize(viewport);
  expect.soft(faults, name).toEqual([]);
}
