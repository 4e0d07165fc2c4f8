import { expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { progressApi } from '../../core/contracts/progress';
import { newCompany, PASSWORD } from '../support/company';
import { fill, openApp, openTab, press, signIn } from '../support/screens';
import { createTestPorts } from '../support/testPorts';

async function enter({ user }) {
  await fill({ 'E-mail': user.email, Password: PASSWORD });
  await press('Sign in');
}

async function typeLocalServer(serverSchemes) {
  await openApp(createTestPorts({ defaultServerUrl: '', serverSchemes }));
  await press(/^Server/);
  await fill({ 'Server address': ` ${process.env.TEST_SERVER_URL}/ ` });
  await press('Save');
}

it('a released app refuses a server address that isn’t https', async () => {
  await typeLocalServer(['https']);
  expect(
    await screen.findByText(/^Enter an address such as https:/),
  ).toBeOnTheScreen();
});

it('sign-in goes to the server address that was typed', async () => {
  const { admin } = await newCompany();
  await typeLocalServer(['https', 'http']);
  await enter(admin);
  expect(await screen.findByText('Lake View')).toBeOnTheScreen();
});

it('signing out with unsent records asks first, and sends them at the next sign-in', async () => {
  const { addBoqItem, admin, projectId } = await newCompany();
  await addBoqItem();
  const phone = await signIn(admin);
  await openTab('Site');
  await press(/Concrete/);
  await press('Log progress');
  await act(async () => phone.network.setOnline(false));
  await fill({ 'Quantity installed': '25' });
  await press('Save');
  await press('Back');

  await press('Settings');
  await press('Sign out');
  expect(
    await screen.findByText('1 record is not synced yet'),
  ).toBeOnTheScreen();
  await press('Sign out anyway');
  await screen.findByLabelText('Password');
  await act(async () => phone.network.setOnline(true));
  const logged = async () =>
    (await admin.call(progressApi.list, { projectId })).items;
  expect(await logged()).toEqual([]);

  await enter(admin);
  await waitFor(async () =>
    expect(await logged()).toMatchObject([{ qty: '25' }]),
  );
});
