import { expect } from '@playwright/test';
import {
  choose,
  confirm,
  fill,
  openTab,
  press,
  see,
  sheet,
  submit,
} from '../../support/browser';
import { daysAgo, PASSWORD } from '../../support/company';
import { goTo, openRow, openWaiting, pick, reject } from './moves';

const addressOf = name => `${name.split(' ')[0].toLowerCase()}@firm.example`;

async function signUp(page, name) {
  await press(page, 'New here? Create an account');
  await fill(page, {
    'Your name': name,
    'E-mail': addressOf(name),
    Password: PASSWORD,
  });
  await press(page, 'Create account');
}

async function addItem(page, Code, Description, Unit, planned, Rate) {
  await press(page, 'Add item');
  await submit(page, 'Add item', {
    Code,
    Description,
    Unit,
    'Planned quantity': planned,
    Rate,
  });
}

async function addParty(page, type, values) {
  await press(page, 'Add party');
  await pick(sheet(page, 'Add party'), type);
  await submit(page, 'Add party', values);
}

async function invite(page, name, role, firm = undefined) {
  await press(page, 'Invite someone');
  await choose(page, 'Role', role);
  if (firm) {
    await choose(page, 'Firm', firm);
  }
  await submit(
    page,
    'Invite someone',
    { 'E-mail': addressOf(name) },
    'Send invite',
  );
  await press(sheet(page, 'Invite sent'), 'Close');
}

async function join(page, name, mail) {
  const readCode = () =>
    mail
      .filter(({ to }) => to === addressOf(name))
      .map(({ text }) => text)
      .join('\n')
      .match(/^\w{5}-\w{5}$/m)?.[0];
  await signUp(page, name);
  await pick(page, 'I have an invite');
  await expect.poll(readCode).toBeDefined();
  await fill(page, { 'Invite code': readCode() });
  await press(page, 'Join company');
  await see(page, 'Lake View');
}

async function tick(page, item) {
  await page.getByRole('combobox', { name: 'BOQ items' }).click();
  await page.getByRole('checkbox', { name: item }).click();
  await press(page, 'Done');
}

async function enterBid(page, bidder, rate) {
  await press(page, 'Enter a bid');
  await choose(page, 'Bidder', bidder);
  await submit(page, 'Enter a bid', { 'C1 Concrete': rate });
}

export async function foundCompany({ admin }) {
  await signUp(admin, 'Asha Rao');
  await fill(admin, { 'Company name': 'Rao Builders' });
  await choose(admin, 'Currency', 'INR');
  await press(admin, 'Create company');
  await press(admin, 'Create project');
  await submit(admin, 'New project', {
    'Project name': 'Lake View',
    Latitude: '18.52',
    Longitude: '73.85',
    Budget: '7,00,000',
    'Planned end': daysAgo(-90),
  });
  await see(admin, '0 of 6 done');

  await press(admin, 'Enter or import the BOQ');
  await addItem(admin, 'C1', 'Concrete', 'm³', '100', '5000');
  await addItem(admin, 'M1', 'Masonry', 'm²', '200', '900');
  await openTab(admin, 'Parties');
  await addParty(admin, 'Contractor', { Name: 'Patil Works', Retention: '5' });
  await addParty(admin, 'Contractor', { Name: 'Deccan Civil' });
  await addParty(admin, 'Vendor', { Name: 'Bhima Depot' });
}

export async function gatherTeam({ admin, mail, ...team }) {
  await openTab(admin, 'Dashboard');
  await press(admin, 'Invite your team');
  await invite(admin, 'Imran Qureshi', 'Site engineer');
  await invite(admin, 'Sunita Kale', 'Storekeeper');
  await invite(admin, 'Vijay Nair', 'Supervisor');
  await invite(admin, 'Prakash Patil', 'Contractor', 'Patil Works');
  await join(team.engineer, 'Imran Qureshi', mail);
  await join(team.storekeeper, 'Sunita Kale', mail);
  await join(team.supervisor, 'Vijay Nair', mail);
  await join(team.contractor, 'Prakash Patil', mail);
}

export async function awardTender({ admin, engineer, contractor }) {
  await goTo(engineer, 'Finance', 'Tenders');
  await press(engineer, 'New tender');
  await tick(engineer, 'C1 Concrete');
  await submit(engineer, 'New tender', { Title: 'Structure' });
  await enterBid(engineer, 'Patil Works', '4200');
  await enterBid(engineer, 'Deccan Civil', '4400');
  await see(engineer, 'Rank 2');

  await goTo(admin, 'Finance', 'Tenders');
  await openRow(admin, 'Structure');
  await press(admin, 'Award');
  await submit(admin, 'Award to Patil Works', {}, 'Award');

  await openRow(contractor, /^Alerts/);
  await openRow(contractor, 'New work order');
  await see(contractor, '₹4,20,000.00');
}

export async function placeOrder({ admin, engineer }) {
  await goTo(engineer, 'Orders');
  await press(engineer, 'New order');
  await choose(engineer, 'Contractor', 'Deccan Civil');
  await tick(engineer, 'M1 Masonry');
  await submit(engineer, 'New order', { Rate: '7000' }, 'Send for approval');
  await openWaiting(admin, '₹14,00,000.00');
  await reject(admin, 'One zero too many');

  await see(engineer, 'One zero too many');
  await press(engineer, 'Edit');
  await submit(engineer, 'Edit order', { Rate: '700' });

  await openWaiting(admin, '₹1,40,000.00');
  await confirm(admin, 'Approve');
  await see(admin, 'In force');
}
