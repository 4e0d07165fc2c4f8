import {
  confirm,
  openTab,
  press,
  see,
  sheet,
  submit,
} from '../../support/browser';
import { goTo, openRow, openWaiting, reject } from './moves';

async function verify(page) {
  await confirm(page, 'Verify');
  await see(page, 'Waiting for an admin to approve it.');
}

async function post(page, name) {
  await openWaiting(page, name);
  await confirm(page, 'Approve');
  await see(page, /^Posted$/);
}

export async function passClaim({ admin, engineer, contractor }) {
  await goTo(contractor, 'Finance', 'Bills');
  await press(contractor, 'New bill');
  await press(contractor, 'Send claim');
  await see(contractor, 'Net payable ₹3,99,000.00');
  await see(contractor, 'Waiting for a site engineer');

  await openWaiting(engineer, '₹4,20,000.00');
  await verify(engineer);
  await openWaiting(admin, '₹4,20,000.00');
  await reject(admin, 'No invoice number');

  await see(contractor, 'Sent back: No invoice number');
  await press(contractor, 'Edit');
  await submit(contractor, 'Edit bill', { 'Invoice number': 'PW/17' });
  await openWaiting(engineer, '₹4,20,000.00');
  await see(engineer, 'PW/17');
  await verify(engineer);
  await post(admin, '₹4,20,000.00');
}

export async function passIncentive({ admin, engineer, contractor }) {
  await openWaiting(engineer, '₹10,000.00');
  await verify(engineer);
  await post(admin, '₹10,000.00');
  await goTo(contractor, 'Changes');
  await see(contractor, 'Slab cast early');
  await openTab(contractor, 'Ledger');
  await see(contractor, '₹4,04,000.00');
}

export async function billTheRest({ admin, engineer }) {
  await goTo(engineer, 'Bills');
  await press(engineer, 'New bill');
  await press(engineer, 'Match invoice');
  await submit(engineer, 'Vendor bill', { Tax: '18', 'Invoice number': 'B/7' });
  await verify(engineer);
  await goTo(engineer, 'Bills');
  await press(engineer, 'New bill');
  await press(engineer, 'Draft bill');
  await verify(engineer);
  await post(admin, 'Bhima Depot');
  await post(admin, 'Deccan Civil');

  await openRow(admin, 'See order');
  await confirm(admin, 'Close order');
  await see(admin, 'Reopen order');
}

export async function runPayroll({ admin, supervisor }) {
  await openTab(supervisor, 'Payroll');
  await press(supervisor, 'Run payroll');
  await submit(supervisor, 'Run payroll', {}, 'Preview');
  await see(supervisor, '₹1,000.00');

  await openWaiting(admin, 'Payroll');
  await press(admin, 'Approve');
  await press(sheet(admin, 'Approve this run?'), 'Approve');
  await see(admin, 'Approved by');
}
