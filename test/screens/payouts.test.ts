import { expect, it } from '@jest/globals';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { billApi } from '../../core/contracts/bills';
import { payoutApi } from '../../core/contracts/payouts';
import { securityApi } from '../../core/contracts/security';
import { newCompany, PASSWORD } from '../support/company';
import { fill, openTab, press, signIn } from '../support/screens';
import { createTestPorts } from '../support/testPorts';

const PIN = '482913';

it('confirms a payment with the secret that a recognised finger releases', async () => {
  const { admin, projectId, addParty, addMember } = await newCompany();
  const partyId = (await addParty()).id;
  const { id } = await admin.call(billApi.create, {
    projectId,
    partyId,
    amount: '10000',
  });
  await (await addMember('engineer')).call(billApi.verify, { id });
  await admin.call(billApi.approve, { id });
  await admin.call(securityApi.setPin, { pin: PIN, password: PASSWORD });
  const listPayouts = async () => (await admin.call(payoutApi.list, {})).items;
  const secrets = new Map();
  let isRecognised = false;
  const biometrics = {
    isAvailable: async () => true,
    hasSecret: async name => secrets.has(name),
    guard: async (name, secret) => !!secrets.set(name, secret),
    release: async name => (isRecognised ? secrets.get(name) : null),
    forget: async name => void secrets.delete(name),
  };
  await signIn(admin, createTestPorts({ biometrics }));

  await press('Settings');
  await press(/^Payouts/);
  await fireEventAsync(await screen.findByRole('switch'), 'valueChange', true);
  await fill({ 'Payout PIN': PIN });
  await press('Turn on');
  await waitFor(() => expect(screen.queryByLabelText('Payout PIN')).toBeNull());
  await press('Back');
  await press('Back');

  await openTab('Finance');
  await press('Payouts', 'tab');
  await press('New payout');
  await press(/Party/, 'combobox');
  await press(/Contractor A/, 'radio');
  await press('Cash', 'radio');
  await fill({ Amount: '8000', 'Voucher number': 'V-7' });
  await press('Review');
  await screen.findByText(/Leave it empty/);
  await press('Record payment');
  await screen.findByText(/could not use your fingerprint/);
  expect(await listPayouts()).toEqual([]);

  isRecognised = true;
  await press('Record payment');
  await screen.findByText('Entries that it pays');
  expect(await listPayouts()).toMatchObject([
    { amount: '8000.00', state: 'paid' },
  ]);
});
