import { createInstance, type i18n } from 'i18next';
import { ENGLISH, loadCatalogue, type Language } from './catalogue';
import { createFormats, type Formats } from './formats';

const NO_CURRENCY = 'XXX';

/** Messages may hold `{{qty, quantity}}`, `{{date, day}}` and, given a `currency` too, `{{amount, money}}`. */
export function createTranslator(): i18n {
  const translator = createInstance();
  void translator.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: ENGLISH } },
    // Messages end up in native text, PDFs and plain mail, never in markup.
    interpolation: { escapeValue: false },
  });
  const formats: Record<string, Formats> = {};
  for (const format of ['money', 'quantity', 'day'] as const) {
    translator.services.formatter?.add(
      format,
      (value: string, locale = 'en', { currency = NO_CURRENCY }) =>
        (formats[locale + currency] ??= createFormats({
          locale,
          currency,
          timeZone: 'UTC',
        }))[format](value),
    );
  }
  return translator;
}

export async function addLanguage(
  translator: i18n,
  language: Language,
): Promise<void> {
  if (!translator.hasResourceBundle(language, 'translation')) {
    translator.addResourceBundle(
      language,
      'translation',
      await loadCatalogue(language),
    );
  }
}
