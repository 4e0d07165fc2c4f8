import type { Device } from '../../src/shared/application/ports/device';

const DEVICE_ID = 'deviceId';

// In this order, since each browser and system also names those after it.
const BROWSERS = {
  Edg: 'Edge',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  Android: 'Android',
  iPhone: 'iPhone',
  Windows: 'Windows',
  Mac: 'Mac',
  Linux: 'Linux',
};

const firstNamed = (names: Record<string, string>): string[] =>
  Object.entries(names)
    .filter(([mark]) => navigator.userAgent.includes(mark))
    .slice(0, 1)
    .map(([, name]) => name);

export const device: Device = {
  async id() {
    const id = localStorage.getItem(DEVICE_ID) ?? crypto.randomUUID();
    localStorage.setItem(DEVICE_ID, id);
    return id;
  },
  label: () => [...firstNamed(BROWSERS), ...firstNamed(SYSTEMS)].join(', '),
  locale: () => Intl.NumberFormat().resolvedOptions().locale,
  declareLanguage(language) {
    document.documentElement.lang = language;
  },
  textScale:
    parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
  whenCodeIsStored: () => navigator.serviceWorker.ready,
  reload: () => location.reload(),
  // Chromium still gives India's zone its old name.
  timeZone: () =>
    Intl.DateTimeFormat()
      .resolvedOptions()
      .timeZone.replace('Calcutta', 'Kolkata'),
  now: () => new Date().toISOString(),
};
