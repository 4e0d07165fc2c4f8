import { expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { newCompany } from '../support/company';
import { fill, press, signIn } from '../support/screens';
import { createTestPorts } from '../support/testPorts';
import { addCrew, storedMarks } from '../support/workforce';

async function offlineAtTheMuster(phone) {
  const company = await newCompany();
  await addCrew(company, 1);
  await signIn(await company.addMember('supervisor'), phone);
  await screen.findByText('Worker 0001');
  await act(async () => phone.network.setOnline(false));
  return company;
}

it('a mark that the phone can’t store shows an error and keeps the form', async () => {
  const phone = createTestPorts();
  await offlineAtTheMuster(phone);
  const { setMany } = phone.storage;
  phone.storage.setMany = () => Promise.reject(new Error('disk is full'));
  await press(/overtime of Worker/);
  await fill({ 'Overtime hours': '3' });
  await press('Save');
  expect(
    await screen.findByText(/could not store the entry/),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('3')).toBeOnTheScreen();

  phone.storage.setMany = setMany;
  await press('Save');
  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
});

it('a mark doesn’t wait for a position', async () => {
  const phone = createTestPorts({
    locator: { locate: () => new Promise(() => {}) },
  });
  const company = await offlineAtTheMuster(phone);
  await press('Present', 'radio');
  await act(async () => phone.network.setOnline(true));
  await waitFor(async () =>
    expect(await storedMarks(company)).toMatchObject([
      { status: 'present', lat: null, lng: null },
    ]),
  );
  expect(await screen.findByText(/^Location unavailable/)).toBeOnTheScreen();
});
