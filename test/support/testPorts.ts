import { createElement } from 'react';
import { TextInput } from 'react-native';
import { locks } from '../../src/native/locks';
import type { Ports } from '../../src/shared/application/ports';
import { TIME_ZONE } from './company';
import { memoryStores } from './memoryStorage';

/** Reaches the real test server until `setOnline(false)`. */
function switchableNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    fetch: (url, init) =>
      isOnline
        ? fetch(url, init)
        : Promise.reject(new TypeError('Network request failed')),
    watchOnline(_serverUrl, listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** A phone in memory. `shared` collects what reached its share sheet. */
export function createTestPorts(overrides: Partial<Ports> = {}) {
  const shared = [];
  const ports = {
    defaultServerUrl: process.env.TEST_SERVER_URL,
    ...memoryStores(),
    network: switchableNetwork(),
    locks,
    device: {
      id: async () => 'test-phone',
      label: () => 'Test phone',
      locale: () => 'en-IN',
      timeZone: () => TIME_ZONE,
      now: () => new Date().toISOString(),
    },
    locator: { locate: async () => ({ lat: 18.52, lng: 73.85 }) },
    filePicker: { pick: async () => null, readText: ({ part }) => part.text() },
    fileStore: {
      save: async (fileName, mediaType, content) => ({
        uri: `memory:${fileName}`,
        fileName,
        mediaType,
        content,
      }),
    },
    photoPicker: { pick: async () => [] },
    shareSheet: {
      shareFile: async file => void shared.push(file),
      async shareText(text) {
        shared.push(text);
        return 'shared' as const;
      },
    },
    createPushGateway: () => ({ register() {}, onMessage() {} }),
    notifier: {
      permission: async () => 'blocked' as const,
      askPermission: async () => 'blocked' as const,
      async show() {},
      async dismiss() {},
      onPress: () => () => {},
    },
    DayInput: ({ label, value, onChange }) =>
      createElement(TextInput, {
        'aria-label': label,
        value: value ?? '',
        onChangeText: day => onChange(day || null),
      }),
  } satisfies Ports;
  return { ...ports, ...overrides, shared };
}
