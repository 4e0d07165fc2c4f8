import type { ParseKeys, TFunction, TOptions } from 'i18next';
import { useMemo, type ReactElement, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports
import { useTranslation } from 'react-i18next';
import { useService } from '../../shared/application/services';
import { TranslationContext } from '../../shared/application/translation';
import { TRANSLATOR } from '../../shared/infrastructure/i18n/translator';

/** A text with nothing to fill in is looked up once. */
function rememberingPlainTexts(t: TFunction): TFunction {
  const texts: Partial<Record<ParseKeys, string>> = {};
  return ((key: ParseKeys, options?: TOptions) =>
    options ? t(key, options) : (texts[key] ??= t(key))) as TFunction;
}

/** The library's hook copies the translator for each component that calls it, so it is called here alone. */
export function TranslationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t, i18n } = useTranslation(undefined, {
    i18n: useService(TRANSLATOR),
  });
  const translation = useMemo(
    () => ({ t: rememberingPlainTexts(t), i18n }),
    [t, i18n],
  );
  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
}
