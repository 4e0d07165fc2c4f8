import { expect } from '@playwright/test';
import {
  choose,
  confirm,
  openTab,
  press,
  see,
  submit,
} from '../../support/browser';
import { daysAgo } from '../../support/company';
import { goTo, openRow, openWaiting, pick } from './moves';

const untilSynced = page =>
  expect(page.getByText('Pending sync')).toHaveCount(0);

async function giveIncentive(page, field, name, values) {
  await press(page, 'Give incentive');
  await pick(page, field === 'Worker' ? 'A worker' : 'A firm');
  await choose(page, field, name);
  await submit(page, 'Give incentive', values, 'Give incentive');
}

async function logProgress(page, item, firm, qty) {
  await goTo(page, 'Site', 'BOQ');
  await openRow(page, item);
  await press(page, 'Log progress');
  await choose(page, 'Contractor', firm);
  await submit(page, 'Log progress', { 'Quantity installed': qty });
  await untilSynced(page);
}

export async function supplyCement({ admin, engineer, storekeeper }) {
  await press(storekeeper, 'Add material');
  await submit(storekeeper, 'Add material', {
    Name: 'Cement',
    Unit: 'bags',
    'Reorder level': '20',
  });

  await goTo(engineer, 'Materials', 'Indents');
  await press(engineer, 'New indent');
  await choose(engineer, 'Material', 'Cement');
  await submit(
    engineer,
    'New indent',
    { Quantity: '100', 'Needed by': daysAgo(-3) },
    'Save draft',
  );
  await press(engineer, 'Submit');
  await see(engineer, /^Submitted$/);

  await openWaiting(admin, 'Indent 1');
  await press(admin, 'Approve');
  await see(admin, '0 of 100 received');

  await openRow(storekeeper, 'Cement');
  await press(storekeeper, 'Receive');
  await choose(storekeeper, 'Vendor', 'Bhima Depot');
  await submit(storekeeper, 'Receive material', {
    Quantity: '100',
    Rate: '400',
  });
  await press(storekeeper, 'Issue');
  await choose(storekeeper, 'Contractor', 'Patil Works');
  await submit(storekeeper, 'Issue material', { Quantity: '100' });
  await untilSynced(storekeeper);
  await see(storekeeper, /^0 bags$/);
}

export async function keepMuster({ supervisor }) {
  await press(supervisor, 'Add worker');
  await submit(supervisor, 'Add worker', {
    Name: 'Anil More',
    'Daily wage': '800',
  });
  await pick(supervisor, 'Present');
  await press(supervisor, /overtime of Anil/);
  await submit(supervisor, 'Anil More', { 'Overtime hours': '2' });
  await untilSynced(supervisor);

  await openTab(supervisor, 'Advances');
  await press(supervisor, 'Give advance');
  await choose(supervisor, 'Worker', 'Anil More');
  await submit(supervisor, 'Give advance', { Amount: '300' }, 'Give advance');

  await openTab(supervisor, 'Incentives');
  await giveIncentive(supervisor, 'Worker', 'Anil More', {
    Amount: '2000',
    Reason: 'Mistyped',
  });
  await openRow(supervisor, 'Mistyped');
  await confirm(supervisor, 'Cancel incentive');
  await see(supervisor, 'Cancelled');
  await press(supervisor, 'Close');
  await giveIncentive(supervisor, 'Worker', 'Anil More', {
    Amount: '200',
    Reason: 'Night pour',
  });
  await giveIncentive(supervisor, 'Contractor', 'Patil Works', {
    Amount: '10,000',
    Reason: 'Slab cast early',
  });
  await see(supervisor, 'Slab cast early');
}

export async function measureWork({ engineer }) {
  await logProgress(engineer, 'Concrete', 'Patil Works', '100');
  await see(engineer, '100 of 100 m³');
  await logProgress(engineer, 'Masonry', 'Deccan Civil', '190');
  await see(engineer, '190 of 200 m²');
}

export async function settleDefect({ engineer, contractor }) {
  await goTo(engineer, 'Field notes');
  await press(engineer, 'New note');
  await choose(engineer, 'Contractor', 'Patil Works');
  await submit(engineer, 'New note', {
    Description: 'Honeycombing',
    Penalty: '5,000',
  });
  await untilSynced(engineer);

  await goTo(contractor, 'Site');
  await openRow(contractor, 'Honeycombing');
  await press(contractor, 'Report a fix');
  await submit(
    contractor,
    'Report a fix',
    { 'What was done?': 'Grouted' },
    'Send',
  );

  await openRow(engineer, 'Honeycombing');
  await see(engineer, 'Grouted');
  await press(engineer, 'Charge to ledger');
  await submit(engineer, 'Charge to ledger', {}, 'Charge');
  await press(engineer, 'Resolve');
  await submit(engineer, 'Resolve', {}, 'Resolve');
  await press(engineer, 'Close note');
  await submit(engineer, 'Close note', {}, 'Close note');
  await see(contractor, '₹5,000.00 charged to Patil Works');
}
