import type { Browser, Page } from '@playwright/test';
import type { Language } from '../../core/locales/catalogue';
import { SAMPLE_PASSWORD } from '../sample/people';
import { photograph, WINDOW_HEIGHT, type Look } from './camera';
import { emailOf } from './people';
import { nameOfSteps, takeStep } from './steps';
import { nameOf, type LocatedStop, type Stop } from './stop';

export interface Tour extends Look {
  browser: Browser;
  url: string;
  language: Language;
  report(fault: string): void;
}

async function signIn(
  as: Stop['as'],
  { browser, url, language, width, t }: Tour,
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: `${url}/app/`,
    viewport: { width, height: WINDOW_HEIGHT },
    locale: `${language}-IN`,
    timezoneId: 'Asia/Kolkata',
    geolocation: { latitude: 18.568, longitude: 73.771 },
    permissions: ['geolocation'],
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const page = await context.newPage();
  if (as !== 'visitor') {
    await page.goto('sign-in');
    await page.getByRole('textbox').nth(0).fill(emailOf(as));
    await page.getByRole('textbox').nth(1).fill(SAMPLE_PASSWORD);
    await page
      .getByRole('button', { name: t('accounts.signIn'), exact: true })
      .click();
    await page.waitForURL(({ pathname }) => !pathname.endsWith('sign-in'));
  }
  return page;
}

async function arrive(page: Page, { address }: LocatedStop): Promise<void> {
  await page.goto(address, { waitUntil: 'networkidle' });
  await page.getByRole('heading').first().waitFor();
}

async function closeSheets(page: Page, { t }: Tour): Promise<void> {
  while (await page.getByRole('dialog').count()) {
    await page
      .getByRole('button', { name: t('common.close'), exact: true })
      .last()
      .click();
  }
}

/** Photographs each stop and its sheets at one width. */
export async function takeTour(
  stops: LocatedStop[],
  tour: Tour,
): Promise<void> {
  const pages = new Map<Stop['as'], Page>();
  let name = '';
  const report = (fault: unknown): void =>
    tour.report(`${name} at ${tour.width}: ${fault}`);

  for (const stop of stops) {
    name = nameOf(stop);
    try {
      const page =
        pages.get(stop.as) ??
        (await signIn(stop.as, tour)).on('pageerror', report);
      pages.set(stop.as, page);
      await arrive(page, stop);
      (await photograph(page, name, tour)).forEach(report);

      for (const sheet of stop.sheets ?? []) {
        const steps = [sheet].flat();
        name = `${nameOf(stop)}+${nameOfSteps(steps)}`;
        for (const step of steps) {
          await takeStep(page, step, tour.t);
        }
        await page.getByRole('dialog').last().waitFor();
        (await photograph(page, name, tour)).forEach(report);
        // Several steps can leave typed text or another list behind.
        await (steps.length > 1 ? arrive(page, stop) : closeSheets(page, tour));
      }
    } catch (error) {
      report(error);
    }
  }
}
