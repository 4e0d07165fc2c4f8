import { expect, test } from '@playwright/test';
import { attendanceApi } from '../../core/contracts/attendance';
import {
  open,
  openTab,
  press,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { daysAgo, newCompany, today } from '../support/company';
import { runSql } from '../support/database';
import { goOffline } from '../support/offline';
import { sync } from '../support/sync';
import { addCrew, markOf, storedMarks } from '../support/workforce';

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: 18.52, longitude: 73.85 },
});

const pill = (page, worker, status) =>
  page
    .getByRole('radiogroup', { name: worker.name })
    .getByRole('radio', { name: status });
const pending = page => page.getByText('Pending sync', { exact: true });
const counter = (page, name) =>
  page.getByRole('group', { name, exact: true }).first();

async function mark(page, worker, status) {
  await pill(page, worker, status).click();
  await expect(pill(page, worker, status)).toBeChecked();
}

async function siteWith(size) {
  const company = await newCompany();
  return {
    ...company,
    crew: await addCrew(company, size),
    supervisor: await company.addMember('supervisor'),
  };
}

async function openSheetThenLoseSignal(page, member) {
  await signIn(page, member);
  await goOffline(page);
}

test('acceptance: marks made offline show Pending sync until they are sent', async ({
  page,
  context,
}) => {
  const site = await siteWith(3);
  await openSheetThenLoseSignal(page, site.supervisor);
  for (const [index, status] of ['Present', 'Half', 'Absent'].entries()) {
    await mark(page, site.crew[index], status);
  }
  await expect(pending(page)).toHaveCount(3);
  await page.reload();
  await expect(pending(page)).toHaveCount(3);
  expect(await storedMarks(site)).toEqual([]);

  await context.setOffline(false);
  await expect(pending(page)).toHaveCount(0);
  await expect(pill(page, site.crew[1], 'Half')).toBeChecked();
  expect(await storedMarks(site)).toMatchObject(
    ['absent', 'half', 'present'].map(status => ({
      status,
      date: today(),
      lat: 18.52,
      lng: 73.85,
    })),
  );
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  async function swipeUpFrom(target) {
    const page = target.page();
    const devTools = await page.context().newCDPSession(page);
    const { x, y } = await target.boundingBox();
    const touch = (type, ...rises) =>
      devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: rises.map(rise => ({ x: x + 20, y: y + 20 - rise })),
      });
    await touch('touchStart', 0);
    for (let rise = 30; rise <= 300; rise += 30) {
      await touch('touchMove', rise);
    }
    await touch('touchEnd');
  }

  test('a tap marks a worker, and a swipe from a choice only scrolls', async ({
    page,
  }) => {
    const site = await siteWith(12);
    await openSheetThenLoseSignal(page, site.supervisor);
    await pill(page, site.crew[0], 'Half').tap();
    await expect(pill(page, site.crew[0], 'Half')).toBeChecked();

    await swipeUpFrom(pill(page, site.crew[2], 'Absent'));
    await expect(pill(page, site.crew[0], 'Half')).not.toBeInViewport();

    await mark(page, site.crew[4], 'Present');
    await expect(counter(page, 'Present')).toContainText('1');
    await expect(counter(page, 'Not marked')).toContainText('10');
  });

  test('a tap on Save keeps what is still being typed', async ({ page }) => {
    await openSheetThenLoseSignal(page, (await siteWith(1)).supervisor);
    await page.getByRole('button', { name: '+ OT' }).tap();
    await page.getByRole('textbox', { name: 'Overtime hours' }).fill('2.5');
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(counter(page, 'OT hours')).toContainText('2.5');
  });
});

test('a crew of 50 is present in three taps from the Dashboard', async ({
  page,
}) => {
  const site = await siteWith(50);
  await signIn(page, site.admin);

  await openTab(page, 'Workforce');
  await press(page, 'Mark the rest present');
  await press(page, 'Mark present');

  await expect(counter(page, 'Present')).toContainText('50');
  await expect
    .poll(() => storedMarks(site))
    .toMatchObject(Array(50).fill({ status: 'present' }));
});

test('quick changes of mind and overtime, all offline, end as one mark', async ({
  page,
  context,
}) => {
  const site = await siteWith(1);
  await openSheetThenLoseSignal(page, site.supervisor);
  await page
    .getByRole('radiogroup', { name: site.crew[0].name })
    .getByRole('radio')
    .evaluateAll(([present, half, absent]) =>
      [absent, present, half].forEach(each => each.click()),
    );
  await expect(pill(page, site.crew[0], 'Half')).toBeChecked();
  await press(page, /overtime of Worker/);
  await submit(page, 'Worker 0001', { 'Overtime hours': '2.5' });
  await expect(counter(page, 'OT hours')).toContainText('2.5');

  await context.setOffline(false);
  await expect(pending(page)).toHaveCount(0);
  expect(await storedMarks(site)).toMatchObject([
    { status: 'half', otHours: '2.5' },
  ]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a slip that is put right before it is drawn leaves the mark as it was', async ({
  page,
  context,
}) => {
  const site = await siteWith(1);
  await openSheetThenLoseSignal(page, site.supervisor);
  await mark(page, site.crew[0], 'Present');
  await page
    .getByRole('radiogroup', { name: site.crew[0].name })
    .getByRole('radio')
    .evaluateAll(([present, half]) =>
      [half, present, present].forEach(each => each.click()),
    );
  await expect(shown(page, '3 waiting')).toBeVisible();
  await expect(pill(page, site.crew[0], 'Present')).toBeChecked();

  await context.setOffline(false);
  await expect(pending(page)).toHaveCount(0);
  expect(await storedMarks(site)).toMatchObject([{ status: 'present' }]);
});

test('of two offline phones the first to sync wins, and the other is told', async ({
  page,
  browser,
}) => {
  const site = await siteWith(2);
  const [disputed, other] = site.crew;
  const second = await browser.newPage();
  await openSheetThenLoseSignal(page, site.supervisor);
  await openSheetThenLoseSignal(second, await site.addMember('supervisor'));
  await mark(page, disputed, 'Present');
  await mark(second, disputed, 'Half');
  await mark(second, other, 'Absent');

  await page.context().setOffline(false);
  await expect(pending(page)).toHaveCount(0);
  await second.context().setOffline(false);
  await expect(shown(second, 'already marked for that day')).toBeVisible();
  await press(second, 'Review');
  await expect(shown(second, 'What stands: Present')).toBeVisible();

  expect(await storedMarks(site)).toMatchObject([
    { workerId: other.id, status: 'absent' },
    { workerId: disputed.id, status: 'present' },
  ]);
  expect((await site.admin.call(attendanceApi.today, {})).total.wageCost).toBe(
    '800.00',
  );
  await second.close();
});

test('30 marks outlive a kill in mid-sync and an expired sign-in', async ({
  page,
  context,
}) => {
  const site = await siteWith(30);
  await openSheetThenLoseSignal(page, site.supervisor);
  await press(page, 'Mark the rest present');
  await press(page, 'Mark present');
  await expect(counter(page, 'Present')).toContainText('30');

  // The app's call is held for good, and only its first ten items reach the server.
  const sent = context.waitForEvent('request', request =>
    request.url().endsWith('/sync'),
  );
  await context.route('**/sync', () => {});
  await context.setOffline(false);
  await sync(site.supervisor, (await sent).postDataJSON().items.slice(0, 10));
  await runSql('delete from sessions where user_id = $1', [
    site.supervisor.user.id,
  ]);
  await page.close();
  await context.unrouteAll();
  expect(await storedMarks(site)).toHaveLength(10);

  const restarted = await context.newPage();
  await signIn(restarted, site.supervisor);
  await expect.poll(() => storedMarks(site)).toHaveLength(30);
  await open(restarted, 'sync');
  await expect(shown(restarted, 'Everything is synced')).toBeVisible();
});

test('an old mark says why it is locked and what was odd, and an engineer only reads', async ({
  page,
  browser,
}) => {
  const site = await siteWith(2);
  await site.admin.call(
    attendanceApi.mark,
    markOf(site.crew[0], daysAgo(3), { lat: 19 }),
  );
  const reader = await browser.newPage();
  await signIn(page, site.supervisor);
  await signIn(reader, await site.addMember('engineer'), 'workforce');
  for (const each of [page, reader]) {
    await each.getByLabel('Date').fill(daysAgo(3));
    await expect(shown(each, 'Far from the site')).toBeVisible();
  }
  await expect(shown(page, 'Locked: marked over 48 hours ago')).toBeVisible();
  await expect(pill(page, site.crew[0], 'Half')).toBeHidden();
  await expect(reader.getByRole('radio')).toHaveCount(0);
  await expect(reader.getByText('Mark the rest present')).toBeHidden();

  await mark(page, site.crew[1], 'Present');
  await expect(shown(page, 'Marked on a later day')).toBeVisible();
  await reader.close();
});

test('the admin’s view of all sites follows marks as they arrive', async ({
  page,
}) => {
  const site = await siteWith(2);
  await signIn(page, site.admin, 'workforce/allSites');
  await expect(shown(page, '0 of 2 in')).toBeVisible();
  await site.supervisor.call(
    attendanceApi.mark,
    markOf(site.crew[0], today(), { otHours: '2' }),
  );
  await expect(shown(page, '1 of 2 in')).toBeVisible();
  await expect(counter(page, 'Wage cost')).toContainText('₹1,100.00');
});

test('arrows move between a worker’s choices, and only the space bar marks', async ({
  page,
}) => {
  const site = await siteWith(1);
  const [worker] = site.crew;
  await signIn(page, site.supervisor);
  await pill(page, worker, 'Present').focus();
  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowLeft']) {
    await page.keyboard.press(key);
  }
  await expect(pill(page, worker, 'Half')).toBeFocused();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await page.keyboard.press('Space');
  await expect(pill(page, worker, 'Half')).toBeChecked();
});

test('a press that slides off a tab opens nothing and asks for no location', async ({
  page,
}) => {
  const site = await siteWith(1);
  const [worker] = site.crew;
  await page.addInitScript(`
    const locate = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    window.searches = 0;
    navigator.geolocation.getCurrentPosition = (...given) => { window.searches++; locate(...given); };`);
  await signIn(page, site.admin);
  await page.getByRole('tab', { name: 'Workforce' }).hover();
  const before = await page.evaluate(
    '[location.href, history.length, searches]',
  );
  await page.mouse.down();
  await page.mouse.move(5, 5);
  await page.mouse.up();
  await page.getByText(worker.name).waitFor({ state: 'attached' });
  await expect(page.getByText(worker.name)).toBeHidden();
  expect(
    await page.evaluate('[location.href, history.length, searches]'),
  ).toEqual(before);

  await openTab(page, 'Workforce');
  await mark(page, worker, 'Present');
  expect(await page.evaluate('searches')).toBeGreaterThan(before[2]);
});
