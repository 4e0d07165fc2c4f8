import { useTranslation } from '../../../shared/application/translation';

export function useLatenessText(): (daysLate: number | null) => string {
  const { t } = useTranslation();
  return daysLate =>
    daysLate
      ? t(daysLate > 0 ? 'dashboard.daysLate' : 'dashboard.daysEarly', {
          count: Math.abs(daysLate),
        })
      : t('dashboard.onTime');
}
