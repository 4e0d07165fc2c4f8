import { expect, test } from '@playwright/test';
import { attendanceApi } from '../../core/contracts/attendance';
import { open, press, shown, signIn } from '../support/browser';
import { daysAgo } from '../support/company';
import { siteWithContractor } from '../support/fieldNotes';
import { addWorker, markOf, siteClock } from '../support/workforce';

test('an engineer finds who needs attention, and why', async ({ page }) => {
  const site = await siteWithContractor();
  const worker = await addWorker(site.admin, site.projectId);
  await site.admin.call(
    attendanceApi.mark,
    markOf(worker, daysAgo(1), { markedAt: siteClock(daysAgo(1), '10:00') }),
  );
  await signIn(page, await site.addMember('engineer'), 'dashboard/profiles');

  await page.getByRole('radio', { name: 'Needs attention' }).click();
  await shown(page, 'Ramesh Jadhav').click();
  await expect(shown(page, /Present before 09:30 on 0 of 1/)).toBeVisible();

  await open(page, `workers/${worker.id}`);
  await press(page, 'Profile and scores');
  await expect(shown(page, '67 / 100')).toBeVisible();

  await open(page, 'site/parties');
  await press(page, 'Profile and scores');
  await expect(
    shown(page, /No attendance marked for their gang/),
  ).toBeVisible();
});

test('a contractor sees their own scores, and the note that lowers them', async ({
  page,
}) => {
  const site = await siteWithContractor();
  const note = await site.addNote();
  await signIn(
    page,
    await site.addMember('contractor', site.partyId),
    'site/scores',
  );

  await expect(
    shown(page, '1 open quality note takes off 10 points.'),
  ).toBeVisible();
  await shown(page, note.text).click();
  await expect(page).toHaveURL(new RegExp(note.id));
});
