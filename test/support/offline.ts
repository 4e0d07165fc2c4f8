import { expect } from '@playwright/test';

/** Cuts the connection once the app's code and the site's data are on the device. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.getByRole('button', { name: /^Sync/ }).click();
  await expect(page.getByText('Site data from')).toBeVisible();
  await expect(page.getByText('Not downloaded yet')).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.context().setOffline(true);
}
