import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { accessFaults } from './access';

export const WINDOW_HEIGHT = 844;
const TALLEST = 1400;

export interface Look {
  width: number;
  themes: ('light' | 'dark')[];
  folder: string;
  /** Lengthens the window to show what lies below the fold. */
  isWhole: boolean;
  shouldRunAxe: boolean;
  t: TFunction;
}

/** Waits until nothing is loading and the page has stopped changing. */
async function settle(page: Page, t: TFunction): Promise<void> {
  const spinners = page
    .getByLabel(t('ui.loading'), { exact: true })
    .filter({ visible: true });
  let before;
  let now = '';
  while (now !== before) {
    await spinners.first().waitFor({ state: 'hidden' });
    await page.waitForTimeout(250);
    before = now;
    now = await page.locator('body').innerText();
  }
}

const hiddenHeight = (page: Page): Promise<number> =>
  page.evaluate(`Math.max(0, ...[...(document.querySelector('[role=dialog]') ?? document).querySelectorAll('div')]
    .filter(box => box.scrollHeight > box.clientHeight && getComputedStyle(box).overflowY === 'auto')
    .map(box => box.scrollHeight - box.clientHeight))`);

/** Saves the page in each theme, and returns what axe found. */
export async function photograph(
  page: Page,
  name: string,
  { width, themes, folder, isWhole, shouldRunAxe, t }: Look,
): Promise<string[]> {
  const faults = [];
  await page.mouse.move(0, 0);
  await settle(page, t);
  const more = isWhole ? await hiddenHeight(page) : 0;
  if (more > 0) {
    await page.setViewportSize({
      width,
      height: Math.min(WINDOW_HEIGHT + more, TALLEST),
    });
  }
  for (const colorScheme of themes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(200);
    await page.screenshot({
      path: `${folder}/${name}.${width}.${colorScheme}.png`,
    });
    if (shouldRunAxe) {
      faults.push(...(await accessFaults(page)));
    }
  }
  await page.setViewportSize({ width, height: WINDOW_HEIGHT });
  return [...new Set(faults)];
}
