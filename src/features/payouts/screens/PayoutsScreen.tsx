import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Grid, KpiTile, Toolbar, useDisclosure } from '../../../shared/ui';
import { PayoutList } from '../components/PayoutList';
import { PayoutSheet } from '../components/PayoutSheet';
import { usePayouts } from '../hooks/usePayouts';

export function PayoutsScreen(): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { inFlight, ...vm } = usePayouts();
  const paying = useDisclosure();
  return (
    <>
      <PayoutList
        scope={{ projectId: vm.projectId }}
        header={
          <>
            <Toolbar
              actions={[
                { label: t('payouts.add'), icon: Send, onPress: paying.open },
                { label: t('payoutBatches.title'), onPress: vm.openBatches },
              ]}
            />
            {inFlight &&
              inFlight.pending.count + inFlight.processing.count > 0 && (
                <Grid columns={{ phone: 2, desk: 2 }}>
                  <KpiTile
                    icon={Clock}
                    caption={t('payouts.pendingTile', {
                      count: inFlight.pending.count,
                    })}
                    value={money(inFlight.pending.amount)}
                    onPress={vm.openNewBatch}
                  />
                  <KpiTile
                    icon={Landmark}
                    caption={t('payouts.processingTile', {
                      count: inFlight.processing.count,
                    })}
                    value={money(inFlight.processing.amount)}
                    onPress={vm.openBatches}
                  />
                </Grid>
              )}
          </>
        }
      />
      {paying.isOpen && <PayoutSheet onClose={paying.close} />}
    </>
  );
}
