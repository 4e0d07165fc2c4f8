import Send from 'lucide-react-native/icons/send';
import type { ReactElement, ReactNode } from 'react';
import type { Payout } from '../../../../core/contracts/payouts';
import { PAYOUT_STATES } from '../../../../core/domain/payouts';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Chips,
  ListFrame,
  Pill,
  RowCard,
  SearchField,
} from '../../../shared/ui';
import { usePayoutList, type PayoutScope } from '../hooks/usePayoutList';
import { usePayoutPill } from '../hooks/usePayoutPill';

export function PayoutList({
  scope,
  header,
}: {
  scope: PayoutScope;
  header?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { money, dayAndTime } = useFormats();
  const pillOf = usePayoutPill();
  const vm = usePayoutList(scope);
  const howOf = ({ method, beneficiary }: Payout): string =>
    [t(`payouts.methods.${method}`), beneficiary?.accountNumber]
      .filter(Boolean)
      .join(' ');
  return (
    <ListFrame<Payout>
      source={vm.payouts}
      header={
        <>
          {header}
          <Chips
            label={t('payouts.state')}
            value={vm.state}
            onChange={vm.setState}
            options={[
              { value: 'all', label: t('common.all') },
              ...PAYOUT_STATES.map(value => ({
                value,
                label: t(`payouts.states.${value}`),
              })),
            ]}
          />
          <SearchField
            label={t('payouts.search')}
            value={vm.payouts.search}
            onChange={vm.payouts.setSearch}
          />
        </>
      }
      empty={{
        icon: Send,
        title: t('payouts.emptyTitle'),
        hint: t('payouts.emptyHint'),
      }}
      renderRow={payout => (
        <RowCard
          title={payout.partyName}
          subtitle={`${howOf(payout)}\n${dayAndTime(payout.createdAt)}`}
          amount={money(payout.amount)}
          pill={pillOf(payout)}
          strip={
            payout.isUncovered
              ? { tone: 'problem', text: t('payouts.uncovered') }
              : undefined
          }
          onPress={() => vm.open(payout)}
        />
      )}
      columns={[
        {
          label: t('payouts.beneficiary'),
          cell: payout => payout.partyName,
          flex: 1.6,
        },
        {
          label: t('common.date'),
          cell: payout => dayAndTime(payout.createdAt),
          flex: 1.4,
        },
        { label: t('payouts.method'), cell: howOf, flex: 1.1 },
        {
          label: t('payouts.fee'),
          cell: payout => (payout.state === 'failed' ? '–' : money(payout.fee)),
          isFigure: true,
          flex: 0.6,
        },
        {
          label: t('common.amount'),
          cell: payout => money(payout.amount),
          isFigure: true,
          flex: 1.1,
        },
        {
          label: t('payouts.state'),
          cell: payout => <Pill {...pillOf(payout)} />,
          isFigure: true,
        },
      ]}
      onRowPress={vm.open}
    />
  );
}
