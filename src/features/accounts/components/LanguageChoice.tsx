import type { ReactElement } from 'react';
import { LANGUAGES, type Language } from '../../../../core/locales/catalogue';
import { useTranslation } from '../../../shared/application/translation';
import { ChoicePills } from '../../../shared/ui';
import { useLanguage } from '../hooks/useLanguage';

// Never translated: people must find their own language in one that they can't read.
const OWN_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoicePills
      {...useLanguage()}
      label={t('accounts.language')}
      options={LANGUAGES.map(value => ({ value, label: OWN_NAMES[value] }))}
    />
  );
}
