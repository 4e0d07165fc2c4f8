import { expect } from '@playwright/test';
import { PASSWORD } from './company';

export const open = (page, path = '') =>
  page.goto(`${process.env.TEST_SERVER_URL}/app/${path}`);

export const press = (within, name) =>
  within.getByRole('button', { name, exact: true }).first().click();

export const openTab = (page, name) =>
  page.getByRole('tab', { name }).first().click();

export const sheet = (page, name) => page.getByRole('dialog', { name });

/** Text on the screen in front. Screens behind it keep theirs in the page. */
export const shown = (within, text) =>
  within.getByText(text).filter({ visible: true }).first();

export const see = (within, text) => expect(shown(within, text)).toBeVisible();

/** Presses a button, then its namesake in the question that follows. */
export async function confirm(page, action) {
  await press(page, action);
  await press(sheet(page, action), action);
}

/** Closes a message by its button, since a dialog hears Escape only a moment after it shows. */
export const dismiss = (page, text) =>
  page
    .getByRole('dialog')
    .filter({ hasText: text })
    .getByRole('button')
    .last()
    .click();

export async function fill(within, values) {
  for (const [label, value] of Object.entries(values)) {
    await within.getByRole('textbox', { name: label }).first().fill(value);
  }
}

export async function choose(page, label, option) {
  const select = page.getByRole('combobox', { name: label });
  const choices = sheet(page, label);
  // Some pickers open by themselves.
  await select.or(choices.getByRole('radiogroup')).first().waitFor();
  if (await select.count()) {
    await select.click();
  }
  await choices.getByRole('radio').first().waitFor();
  if (await choices.getByRole('searchbox').count()) {
    await choices.getByRole('searchbox').fill(option);
  }
  await choices.getByRole('radio', { name: option }).first().click();
}

/** Fills a form sheet, submits it and waits for it to close. */
export async function submit(page, title, values, button = 'Save') {
  await fill(sheet(page, title), values);
  await press(sheet(page, title), button);
  await expect(sheet(page, title)).toBeHidden();
}

export async function signIn(page, member, path = undefined) {
  await open(page);
  await fill(page, { 'E-mail': member.user.email, Password: PASSWORD });
  await press(page, 'Sign in');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeHidden();
  if (path) {
    await open(page, path);
  }
}

/** A preference shows just before it is stored. A read of the same table waits for that write. */
export async function reloadOnceStored(page) {
  await page.evaluate(`new Promise(done => {
    indexedDB.open('plinthbook').onsuccess = ({ target: { result: database } }) => {
      database.transaction('entries').objectStore('entries').count().onsuccess = () => done();
    };
  })`);
  await page.reload();
}
