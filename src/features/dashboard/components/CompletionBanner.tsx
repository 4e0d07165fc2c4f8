import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '../../../../core/contracts/dashboard';
import { useFormats } from '../../../shared/application/formats';
import { HeroBanner, Text } from '../../../shared/ui';

export function CompletionBanner({
  figures,
}: {
  figures: Dashboard;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { percentComplete, cappedPercentComplete } = figures;
  if (percentComplete === null || cappedPercentComplete === null) {
    return (
      <HeroBanner
        eyebrow={t('dashboard.complete')}
        figure="–"
        caption={t('dashboard.noPricedWork')}
      />
    );
  }
  return (
    <HeroBanner
      eyebrow={t('dashboard.complete')}
      figure={formats.percent(percentComplete)}
      caption={t('dashboard.valueOfPlan', {
        installed: formats.money(figures.installedValue),
        planned: formats.money(figures.plannedValue),
      })}
    >
      {cappedPercentComplete !== percentComplete && (
        <Text variant="body" tone="onAccent">
          {t('dashboard.capped', {
            pct: formats.percent(cappedPercentComplete),
          })}
        </Text>
      )}
    </HeroBanner>
  );
}
