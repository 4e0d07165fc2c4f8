import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from '../../../shared/application/navigation';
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
