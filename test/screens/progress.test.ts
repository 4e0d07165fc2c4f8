import { expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { progressApi } from '../../core/contracts/progress';
import { daysAgo, newCompany } from '../support/company';
import { fill, openApp, openTab, press, signIn } from '../support/screens';

it('an engineer signs in, logs progress, and is still signed in after a restart', async () => {
  const { addBoqItem, addMember, admin, projectId } = await newCompany();
  await addBoqItem();
  const phone = await signIn(await addMember('engineer'));

  await openTab('Site');
  await press(/Concrete/);
  await press('Log progress');
  await fill({ 'Quantity installed': '25', Date: daysAgo(1) });
  await press('Save');

  expect(await screen.findByText(/25 of 100 m³/)).toBeOnTheScreen();
  await waitFor(async () => {
    const { items } = await admin.call(progressApi.list, { projectId });
    expect(items).toMatchObject([{ qty: '25', date: daysAgo(1) }]);
  });

  await screen.unmountAsync();
  await openApp(phone);
  await openTab('Site');
  expect(await screen.findByText(/25 of 100 m³/)).toBeOnTheScreen();
});
