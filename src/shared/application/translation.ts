import type { i18n, TFunction } from 'i18next';
import { createContext, useContext } from 'react';

export interface Translation {
  t: TFunction;
  i18n: i18n;
}

export const TranslationContext = createContext<Translation | null>(null);

export function useTranslation(): Translation {
  const translation = useContext(TranslationContext);
  if (!translation) {
    throw new Error('useTranslation needs a TranslationContext above it');
  }
  return translation;
}
