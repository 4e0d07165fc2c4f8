import { expect } from '@playwright/test';
import { openTab, press, submit } from '../../support/browser';

/** Opens the card or row whose text holds `name`. */
export const openRow = (page, name) =>
  page.getByRole('button', { name }).first().click();

export const pick = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Taps Back until the tabs show, as someone with no address bar must. */
async function backToTabs(page) {
  const back = page.getByRole('button', { name: 'Back', exact: true });
  const settings = page.getByRole('button', { name: 'Settings', exact: true });
  for (;;) {
    await back.or(settings).first().waitFor();
    if (await settings.count()) {
      return;
    }
    const address = page.url();
    await press(page, 'Back');
    await expect(page).not.toHaveURL(address);
  }
}

export async function goTo(page, ...tabs) {
  await backToTabs(page);
  for (const tab of tabs) {
    await openTab(page, tab);
  }
}

export async function openWaiting(page, name) {
  await goTo(page, 'Finance', 'Approvals');
  await openRow(page, name);
}

export async function reject(page, Reason) {
  await press(page, 'Reject');
  await submit(page, 'Reject', { Reason }, 'Reject');
}
