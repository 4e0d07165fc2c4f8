import HandCoins from 'lucide-react-native/icons/hand-coins';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { Awaiting } from '../../../shared/application/awaiting';
import { useFormats } from '../../../shared/application/formats';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import {
  BelowTheFold,
  DetailCard,
  Grid,
  KpiTile,
  Loaded,
  Section,
  useDisclosure,
} from '../../../shared/ui';
import { GiveAdvanceSheet } from '../../advances';
import { useEarnings } from '../hooks/useEarnings';
import { useRunTexts } from '../hooks/useRunTexts';

export function EarningsPanel({
  worker,
}: Slots['worker']): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { periodOf } = useRunTexts();
  const vm = useEarnings(worker);
  const giving = useDisclosure();
  if (vm.isMusterOnly) {
    return null;
  }
  return (
    <Section
      title={t('payroll.earnings')}
      action={
        vm.isOpenToAdvance
          ? { label: t('advances.give'), onPress: giving.open }
          : undefined
      }
    >
      <Loaded source={vm.earnings}>
        {({ earned, unrun, advanceOutstanding, latestRuns }) => (
          <BelowTheFold>
            <Grid columns={{ phone: 2, desk: 2 }}>
              <KpiTile
                icon={Wallet}
                value={money(earned)}
                caption={t('payroll.earned')}
                hint={t('payroll.ofItUnrun', { amount: money(unrun) })}
              />
              <KpiTile
                icon={HandCoins}
                value={money(advanceOutstanding)}
                caption={t('payroll.advanceOutstanding')}
              />
            </Grid>
            {latestRuns.length > 0 && (
              <DetailCard
                title={t('payroll.latestRuns')}
                rows={latestRuns.map(run => ({
                  label: periodOf(run),
                  value: money(run.net),
                  onPress: () => vm.openRun(run.id),
                }))}
              />
            )}
          </BelowTheFold>
        )}
      </Loaded>
      {giving.isOpen && (
        <Awaiting>
          <GiveAdvanceSheet partyId={worker.partyId} onClose={giving.close} />
        </Awaiting>
      )}
    </Section>
  );
}
