import type * as english from '../en';

export const files: typeof english.files = {
  locale: 'hi',
  page: 'पृष्ठ',
  madeAt: 'Plinthbook से {{time}} को बनाया गया',
};
