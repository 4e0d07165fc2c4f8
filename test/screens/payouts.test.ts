import { expect, it } from '@jest/globals';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { newPayer, PIN } from '../support/payouts';
import { fill, openTab, press, signIn } from '../support/screens';
import { createTestPorts } from '../support/testPorts';

it('confirms a payout with the secret that a recognised finger releases', async () => {
  const world = await newPayer();
  const secrets = new Map();
  let isRecognised = false;
  const biometrics = {
    isAvailable: async () => true,
    hasSecret: async name => secrets.has(name),
    guard: async (name, secret) => !!secrets.set(name, secret),
    release: async name => (isRecognised ? secrets.get(name) : null),
    forget: async name => void secrets.delete(name),
  };
  await signIn(world.admin, createTestPorts({ biometrics }));

  await press('Settings');
  await press(/^Payouts/);
  await fireEventAsync.press(await screen.findByRole('switch'));
  await fill({ 'Payout PIN': PIN });
  await press('Turn on');
  await waitFor(() => expect(screen.queryByLabelText('Payout PIN')).toBeNull());
  await press('Back');
  await press('Back');

  await openTab('Finance');
  await press(/Contractor A/);
  await press('Pay');
  await fill({ Amount: '8000' });
  await press('Review');
  await screen.findByText(/Leave it empty/);
  await press('Pay');
  await screen.findByText(/could not use your fingerprint/);
  expect(await world.listPayouts()).toEqual([]);

  isRecognised = true;
  await press('Pay');
  await screen.findByText(/The amount is set aside/);
  expect(await world.listPayouts()).toMatchObject([
    { amount: '8000.00', state: 'pending' },
  ]);
});
