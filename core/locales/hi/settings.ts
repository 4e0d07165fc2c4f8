import type * as english from '../en';

export const settings: typeof english.settings = {
  title: 'सेटिंग',
  groups: {
    company: 'कंपनी',
    account: 'खाता',
  },
  theme: 'थीम',
  themes: {
    system: 'सिस्टम',
    light: 'हल्की',
    dark: 'गहरी',
  },
};
