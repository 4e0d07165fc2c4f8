import type { ReactElement } from 'react';
import { useParams } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { DetailHeader, Screen } from '../../../shared/ui';
import { PayoutList } from '../components/PayoutList';

export function RunPayoutsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('payouts.title')} />}>
      <PayoutList scope={{ payrollRunId: useParams<'RunPayouts'>().id }} />
    </Screen>
  );
}
