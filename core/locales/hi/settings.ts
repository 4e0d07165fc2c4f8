import type * as english from '../en';

export const settings: typeof english.settings = {
  title: 'सेटिंग',
};
