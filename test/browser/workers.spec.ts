import { expect, test } from '@playwright/test';
import { workerApi } from '../../core/contracts/workers';
import {
  choose,
  fill,
  press,
  sheet,
  shown,
  signIn,
  submit,
} from '../support/browser';
import { daysAgo, newCompany } from '../support/company';
import { chooseFile, csv } from '../support/sheetFiles';
import { addWorker } from '../support/workforce';

test('a supervisor adds a worker, who gets a rise, leaves, rejoins and is marked', async ({
  page,
}) => {
  const { addMember, addParty, admin, projectId } = await newCompany();
  const contractor = await addParty();
  await signIn(page, await addMember('supervisor'), 'workforce/workers');
  await press(page, 'Add worker');
  const field = name => page.getByRole('textbox', { name });
  await press(page, 'Save');
  await expect(field('Name')).toBeFocused();
  await expect(shown(page, 'Enter the daily wage.')).toBeVisible();
  await fill(sheet(page, 'Add worker'), {
    Name: 'Anil More',
    Trade: 'Mason',
    'Joined on': daysAgo(60),
  });
  await choose(page, 'Contractor', contractor.name);
  await press(page, 'Save');
  await expect(field('Daily wage')).toBeFocused();
  await submit(page, 'Add worker', { 'Daily wage': '800' });

  await shown(page, 'Anil More').click();
  await press(page, 'Edit');
  await submit(page, 'Edit worker', { Phone: '98220 00000' });
  await press(page, 'Change pay');
  await submit(page, 'Change pay', { 'Daily wage': '900', From: daysAgo(20) });
  await press(page, 'Mark as left');
  await submit(page, 'Mark as left', { 'Last day': daysAgo(40) });
  await press(page, 'Rejoin');
  await submit(page, 'Rejoin', {});
  await page
    .getByRole('button', { name: /Not marked/, disabled: false })
    .click();
  await submit(page, 'Anil More', { 'Overtime hours': '2' });
  await expect(shown(page, 'P+2')).toBeVisible();
  await expect(page.getByText('Erase personal data')).toBeHidden();

  expect((await admin.call(workerApi.list, { projectId })).items).toMatchObject(
    [
      {
        phone: '98220 00000',
        contractorId: contractor.id,
        terms: [{ rate: '800' }, { rate: '900', startsOn: daysAgo(20) }],
        pastStints: [{ joinedAt: daysAgo(60), leftAt: daysAgo(40) }],
      },
    ],
  );
});

test('an admin imports workers, finds one, deletes one and erases one', async ({
  page,
}) => {
  const { admin, projectId } = await newCompany();
  await addWorker(admin, projectId);
  await signIn(page, admin, 'workforce/workers');
  await press(page, 'Import');
  await chooseFile(
    page,
    Buffer.from(
      csv('Name,Trade,Wage', 'Anil More,Mason,900', 'Bala Naik,Helper,600'),
    ),
  );
  await press(page, 'Import 2 rows');

  await page.getByRole('searchbox').fill('mason');
  await expect(page.getByText('Ramesh Jadhav')).toBeHidden();
  await shown(page, 'Anil More').click();
  await press(page, 'Delete worker');
  await press(page, 'Delete');
  await expect(shown(page, 'Nothing matches')).toBeVisible();

  await page.getByRole('searchbox').fill('');
  await shown(page, 'Bala Naik').click();
  await press(page, 'Erase personal data');
  await press(page, 'Erase');
  await expect(shown(page, 'personal data was erased')).toBeVisible();
  await expect(page.getByText('Bala Naik')).toHaveCount(0);
});
