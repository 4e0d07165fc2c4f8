import { expect, test } from '@playwright/test';
import { accountApi } from '../../core/contracts/accounts';
import { inviteApi } from '../../core/contracts/members';
import { codeMailedBy, waitForMail } from '../../dev/mail';
import {
  choose,
  fill,
  open,
  press,
  sheet,
  shown,
  signIn,
  submit,
} from '../support/browser';
import {
  newCompany,
  newEmail,
  PASSWORD,
  signUp,
  visitor,
} from '../support/company';

const pick = (page, name) => page.getByRole('radio', { name }).click();
const openRow = (page, name) =>
  page.getByRole('button', { name }).first().click();

async function enterMailedCode(
  page,
  email,
  button = 'E-mail me a code instead',
) {
  await fill(page, {
    Code: await codeMailedBy(visitor(), email, () => press(page, button)),
  });
}

test('someone signs in with a code that came by mail', async ({ page }) => {
  const { email } = (await newCompany()).admin.user;
  await open(page);
  await fill(page, { 'E-mail': ` ${email.toUpperCase()} ` });
  await enterMailedCode(page, email);
  await press(page, 'Sign in');
  await press(page, 'Yes, that was me');
  await expect(shown(page, 'Lake View')).toBeVisible();
});

test('the owner of an address sees who is in a company that they never made, and leaves it', async ({
  page,
}) => {
  const { admin, addMember } = await newCompany();
  const stranger = await addMember('admin');
  await open(page);
  await fill(page, { 'E-mail': admin.user.email });
  await enterMailedCode(page, admin.user.email);
  await press(page, 'Sign in');
  await expect(shown(page, stranger.user.email)).toBeVisible();
  await press(page, 'No, I don’t know it');
  await press(page, 'Leave');
  await expect(shown(page, 'Create or join a company')).toBeVisible();
});

test('an invited engineer joins with the mailed code, and is out once removed', async ({
  page,
  browser,
}) => {
  const { admin } = await newCompany();
  const email = newEmail();
  await signIn(page, admin);
  await press(page, 'Settings');
  await press(page, 'Members and roles');
  await press(page, 'Invite someone');
  await choose(page, 'Role', 'Site engineer');
  await submit(page, 'Invite someone', { 'E-mail': email }, 'Send invite');
  const [code] = /^\w{5}-\w{5}$/m.exec(
    (await waitForMail(admin, email))[0].text,
  );
  await expect(shown(sheet(page, 'Invite sent'), code)).toBeVisible();

  const phone = await browser.newPage();
  await open(phone);
  await fill(phone, { 'E-mail': email });
  await enterMailedCode(phone, email);
  await press(phone, 'Sign in');
  await fill(phone, { 'Your name': 'Imran Qureshi' });
  await press(phone, 'Create account');
  await pick(phone, 'I have an invite');
  await fill(phone, { 'Invite code': code });
  await press(phone, 'Join company');
  await expect(shown(phone, 'Lake View')).toBeVisible();
  await press(phone, 'Settings');
  await expect(shown(phone, 'Site engineer · Rao Builders')).toBeVisible();
  await expect(shown(phone, 'Members and roles')).toBeHidden();

  await page.reload();
  await shown(page, 'Imran Qureshi').click();
  await press(page, 'Remove from company');
  await press(page, 'Remove');
  await expect(shown(page, 'Imran Qureshi')).toBeHidden();
  await open(phone);
  await expect(shown(phone, 'Create or join a company')).toBeVisible();
  await phone.close();
});

test('a forgotten password is replaced with a code', async ({ page }) => {
  const { email } = (await signUp()).user;
  await open(page);
  await press(page, 'Forgot your password?');
  await fill(page, { 'New password': 'a brand new one', 'E-mail': email });
  await enterMailedCode(page, email, 'E-mail me a code');
  await press(page, 'Save and sign in');
  await expect(shown(page, 'Create or join a company')).toBeVisible();
  await visitor().call(accountApi.signIn, {
    email,
    password: 'a brand new one',
  });
});

test('one account joins a second company, sees its own role’s tabs there, and switches back', async ({
  page,
}) => {
  const [{ admin }, other] = await Promise.all([
    newCompany(),
    newCompany({ name: 'Hill Top' }),
  ]);
  const { code } = await other.admin.call(inviteApi.create, {
    email: admin.user.email,
    role: 'supervisor',
  });
  await signIn(page, admin, 'settings/companies');
  await press(page, 'I have an invite');
  await submit(
    page,
    'I have an invite',
    { 'Invite code': code },
    'Join company',
  );
  await expect(shown(page, 'Hill Top')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Workforce' })).toBeVisible();
  await expect(shown(page, /^(Dashboard|Finance)$/)).toBeHidden();

  await press(page, 'Settings');
  await press(page, 'My companies');
  await shown(page, /^Admin$/).click();
  await expect(shown(page, 'Lake View')).toBeVisible();
});

test('a changed company setting shows in the activity log', async ({
  page,
}) => {
  const { admin } = await newCompany();
  await signIn(page, admin);
  await press(page, 'Settings');
  await press(page, 'Company settings');
  await press(page, 'Edit');
  await submit(page, 'Company settings', { 'Overtime factor': '2' });
  await press(page, 'Back');
  await press(page, 'Activity log');
  await expect(shown(page, 'From 1.5 to 2')).toBeVisible();
});

test('someone with no company confirms their address, sets a PIN and deletes their data', async ({
  page,
}) => {
  const person = await signUp();
  await signIn(page, person);
  await openRow(page, 'Settings');
  await expect(shown(page, 'Delete My Data')).toBeVisible();
  await press(page, 'Confirm');
  await enterMailedCode(page, person.user.email, 'E-mail me a code');
  await submit(page, 'Confirm your address', {}, 'Confirm');
  await press(page, 'Name, password and PIN');
  await openRow(page, 'Payout PIN');
  await submit(page, 'Payout PIN', {
    'New PIN': '730514',
    'Your current password': PASSWORD,
  });
  expect(await person.call(accountApi.me, {})).toMatchObject({
    isConfirmed: true,
    hasPin: true,
  });

  await press(page, 'Back');
  await press(page, 'Delete My Data');
  await fill(page, { 'Your current password': 'a slip' });
  await press(page, 'Delete my data for good');
  await expect(shown(page, 'That isn’t your password.')).toBeVisible();
  await fill(page, { 'Your current password': PASSWORD });
  await press(page, 'Delete my data for good');
  await expect(
    page.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();
  expect(await person.refused(accountApi.me, {})).toMatchObject({
    status: 401,
  });
});

test('the language chosen in Settings outlives signing out, and can be changed at sign-in', async ({
  page,
}) => {
  const person = await signUp();
  await signIn(page, person, 'settings');
  await pick(page, 'हिन्दी');
  await expect
    .poll(() => person.call(accountApi.me, {}))
    .toMatchObject({ language: 'hi' });
  await press(page, 'साइन आउट करें');
  await expect(page.getByRole('textbox', { name: 'ई-मेल' })).toBeVisible();
  await pick(page, 'English');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
});
