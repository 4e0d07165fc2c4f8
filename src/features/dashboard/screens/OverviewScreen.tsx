import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../shared/application/formats';
import { SliceQuickActions } from '../../../shared/slots/SliceQuickActions';
import { Grid, KpiTile, Loaded, ScrollBody } from '../../../shared/ui';
import { CompletionBanner } from '../components/CompletionBanner';
import { ProductionChart } from '../components/ProductionChart';
import { useOverview } from '../hooks/useOverview';

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useOverview();
  return (
    <>
      <ScrollBody>
        <Loaded source={vm.figures}>
          {figures => (
            <>
              <CompletionBanner figures={figures} />
              <Grid columns={{ phone: 2, desk: 3 }}>
                {figures.budget !== null && (
                  <KpiTile
                    icon={Wallet}
                    value={formats.shortMoney(figures.budget)}
                    caption={t('projects.budget')}
                  />
                )}
                <KpiTile
                  icon={Gauge}
                  value={formats.shortMoney(figures.productionRate)}
                  caption={t('dashboard.productionRate')}
                  hint={t('dashboard.perDay')}
                />
                <KpiTile
                  icon={CalendarCheck}
                  value={
                    figures.outlook === 'estimated'
                      ? formats.day(figures.estimatedCompletion ?? '')
                      : t(`dashboard.outlooks.${figures.outlook}`)
                  }
                  caption={t('dashboard.estimatedCompletion')}
                  hint={t('dashboard.plannedFor', {
                    date: formats.day(vm.project.plannedEnd),
                  })}
                />
              </Grid>
              <ProductionChart figures={figures} />
            </>
          )}
        </Loaded>
      </ScrollBody>
      <SliceQuickActions />
    </>
  );
}
