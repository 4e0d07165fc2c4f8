import { accountApi } from '../../../../core/contracts/accounts';
import type { Language } from '../../../../core/locales/catalogue';
import { usePreference } from '../../../shared/infrastructure/preferences/preferences';
import { useWrite } from '../../../shared/infrastructure/query';
import { useUser } from '../../../shared/infrastructure/session/session';

export function useLanguage(): {
  value: Language;
  onChange(language: Language): void;
} {
  const [value, setValue] = usePreference('language');
  const user = useUser();
  const update = useWrite(accountApi.update);
  return {
    value,
    onChange(language) {
      setValue(language);
      if (user) {
        // Only mail depends on this, and the next sign-in tells the server again.
        update({ language }).catch(() => undefined);
      }
    },
  };
}
