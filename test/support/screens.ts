import {
  fireEventAsync,
  renderAsync,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { createElement } from 'react';
import { createApp } from '../../src/app';
import { PASSWORD } from './company';
import { createTestPorts } from './testPorts';

/** Starts the whole app. The same ports a second time are the same phone, restarted. */
export const openApp = ports => renderAsync(createElement(createApp(ports)));

/** Presses the last match, since a sheet is drawn after the screen under it. */
export async function press(name, role = 'button') {
  await fireEventAsync.press(
    (await screen.findAllByRole(role, { name, disabled: false })).at(-1),
  );
}

export async function fill(values) {
  for (const [label, value] of Object.entries(values)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), value);
  }
}

export async function signIn(member, ports = createTestPorts()) {
  await openApp(ports);
  await fill({
    'E-mail': member.user.email,
    Password: member.password ?? PASSWORD,
  });
  await press('Sign in');
  await waitForElementToBeRemoved(() => screen.queryByLabelText('Password'));
  return ports;
}

export const openTab = name => press(new RegExp(`^${name}`));
