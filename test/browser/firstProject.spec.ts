import { expect, test } from '@playwright/test';
import { partyApi } from '../../core/contracts/parties';
import {
  choose,
  fill,
  open,
  openTab,
  press,
  sheet,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { daysAgo, newCompany, newEmail, PASSWORD } from '../support/company';

test('acceptance: a new company starts with an empty project list', async ({
  page,
  context,
}) => {
  await open(page);
  await press(page, 'New here? Create an account');
  await fill(page, {
    'Your name': 'Asha Rao',
    'E-mail': newEmail(),
    Password: PASSWORD,
  });
  await press(page, 'Create account');
  await fill(page, { 'Company name': 'Rao Builders' });
  await choose(page, 'Currency', 'INR');
  await press(page, 'Create company');
  await expect(shown(page, /^Create your first project$/)).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 18.52, longitude: 73.85 });
  await press(page, 'Create project');
  await press(page, 'Use my location');
  await expect(page.getByRole('textbox', { name: 'Latitude' })).toHaveValue(
    '18.52',
  );
  await submit(page, 'New project', {
    'Project name': 'Lake View',
    Budget: '12,50,000',
    'Planned end': daysAgo(-90),
  });
  await expect(shown(page, '₹12.5 L')).toBeVisible();
});

test('acceptance: logging 25 of 100 shows 25% complete', async ({ page }) => {
  await signIn(page, (await newCompany()).admin);
  await openTab(page, 'Site');
  await press(page, 'Add item');
  await submit(page, 'Add item', {
    Description: 'Concrete',
    Unit: 'm³',
    'Planned quantity': '100',
    Rate: '50',
  });
  await shown(page, 'Concrete').click();
  await press(page, 'Log progress');

  await fill(page, { 'Quantity installed': `8'4"` });
  await press(page, 'Save');
  await expect(shown(page, 'Enter a plain number')).toBeVisible();

  await submit(page, 'Log progress', { 'Quantity installed': '25' });
  await expect(shown(page, '25 of 100 m³')).toBeVisible();
  await page.reload();
  await press(page, 'Back');
  await openTab(page, 'Dashboard');
  await expect(shown(page, /^25%$/)).toBeVisible();
  await expect(shown(page, 'Not enough data')).toBeVisible();
});

test('a project made by mistake is deleted', async ({ page }) => {
  await signIn(page, (await newCompany()).admin);
  await press(page, 'Lake View');
  await page.getByRole('button', { name: /^Edit/ }).click();
  await press(page, 'Delete project');
  await press(page, 'Delete');
  await expect(shown(page, /^Create your first project$/)).toBeVisible();
});

test.describe(() => {
  // A page's routes miss calls that pass through a service worker.
  test.use({ serviceWorkers: 'block' });

  test('a page whose code doesn’t arrive says so, leaves the rest working, and opens on Retry', async ({
    page,
  }) => {
    const { admin } = await newCompany();
    await page.route(/assets\/(indents|settings)-/, route => route.abort());
    await signIn(page, admin, 'materials/indents');
    await expect(shown(page, 'This page could not be opened')).toBeVisible();
    await openTab(page, 'Stock');
    await expect(shown(page, 'This page could not be opened')).toBeHidden();

    await press(page, 'Settings');
    await expect(shown(page, 'This page could not be opened')).toBeVisible();
    await page.unrouteAll();
    await press(page, 'Retry');
    await expect(shown(page, 'Sign out')).toBeVisible();
  });

  test('a call that times out keeps the form, and its retry saves once', async ({
    page,
  }) => {
    const { admin } = await newCompany();
    await page.clock.install();
    await signIn(page, admin, 'site/parties');
    let hasReachedServer = false;
    await page.route('**/parties', async route => {
      if (hasReachedServer) {
        return route.continue();
      }
      await route.fetch();
      hasReachedServer = true;
    });
    await press(page, 'Add party');
    await fill(sheet(page, 'Add party'), { Name: 'Patil Works' });
    await press(page, 'Save');
    await expect.poll(() => hasReachedServer).toBe(true);
    await page.clock.fastForward(20_000);

    await expect(shown(page, 'did not answer in 20 seconds')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
      'Patil Works',
    );
    await press(page, 'Retry');
    await expect(sheet(page, 'Add party')).toBeHidden();
    expect((await admin.call(partyApi.list, {})).items).toHaveLength(1);
  });
});
