import { expect, test } from '@playwright/test';
import { ROLES } from '../../core/domain/roles';
import { startRelease } from '../support/builtServers';
import * as billing from './journey/billing';
import * as closingOut from './journey/closingOut';
import * as onSite from './journey/onSite';
import * as settingUp from './journey/settingUp';

const STEPS = {
  'the owner sets up a company and its first project': settingUp.foundCompany,
  'four people join with mailed invites': settingUp.gatherTeam,
  'a tender is awarded': settingUp.awardTender,
  'a mistyped order is rejected, edited and approved': settingUp.placeOrder,
  'cement is asked for, received and issued': onSite.supplyCement,
  'a worker is marked, advanced and rewarded': onSite.keepMuster,
  'the work is measured': onSite.measureWork,
  'a defect is fixed and charged': onSite.settleDefect,
  'a claim is sent back, mended and posted': billing.passClaim,
  'a firm’s incentive reaches its ledger': billing.passIncentive,
  'the rest is billed, and an order closed short': billing.billTheRest,
  'payroll is run and approved': billing.runPayroll,
  'wages are paid in cash': closingOut.payWages,
  'the work is handed over, and retention released': closingOut.handOver,
  'the firms are paid by bank and cheque': closingOut.payFirms,
  'the project closes with nothing left open': closingOut.closeProject,
};

test.use({
  ignoreHTTPSErrors: true,
  // Chromium loads none under a self-signed certificate.
  serviceWorkers: 'block',
  permissions: ['geolocation'],
  geolocation: { latitude: 18.52, longitude: 73.85 },
});

let release;
test.beforeAll(async () => {
  release = await startRelease();
});
test.afterAll(() => release.stop());

test('five people take a project from sign-up to close-out on the production build', async ({
  browser,
}) => {
  test.setTimeout(600_000);
  const phones = {};
  const crashes = [];
  for (const role of ROLES) {
    phones[role] = await browser.newPage();
    phones[role].on('pageerror', ({ message }) => crashes.push(message));
    await phones[role].goto(`${release.url}/app/`);
  }
  for (const [title, step] of Object.entries(STEPS)) {
    await test.step(title, () => step({ ...phones, mail: release.mail }));
  }
  await Promise.all(ROLES.map(role => phones[role].close()));
  expect(crashes).toEqual([]);
});
