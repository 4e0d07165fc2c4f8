import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import type { FinalAccount } from '../../../../core/contracts/closeOut';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Chips,
  DetailHeader,
  ListFrame,
  Pill,
  RowCard,
  Screen,
} from '../../../shared/ui';
import { PARTY_GROUPS, useFinalAccounts } from '../hooks/useFinalAccounts';

const FIGURES = [
  ['unbilled', 'closeOut.checks.unbilled'],
  ['balance', 'closeOut.balance'],
  ['retentionHeld', 'closeOut.retentionHeld'],
  ['toSettle', 'closeOut.toSettle'],
] as const;

export function FinalAccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const vm = useFinalAccounts();
  const renderStanding = (account: FinalAccount): ReactElement => (
    <Pill {...vm.pillOf(account)} />
  );
  return (
    <Screen header={<DetailHeader title={t('closeOut.accounts')} />}>
      <ListFrame
        source={vm.accounts}
        header={
          <Chips
            value={vm.group}
            onChange={vm.showGroup}
            options={PARTY_GROUPS.map(value => ({
              value,
              label: t(`closeOut.groups.${value}`),
            }))}
          />
        }
        rowsInSight={7}
        empty={{
          icon: Scale,
          title: t('closeOut.noAccounts'),
          hint: t('closeOut.noAccountsHint'),
        }}
        renderRow={account => (
          <RowCard
            title={account.name}
            subtitle={t(`parties.types.${account.type}`)}
            amount={money(account.toSettle)}
            pill={vm.pillOf(account)}
            onPress={() => vm.open(account)}
          />
        )}
        columns={[
          {
            label: t('ledger.party'),
            cell: account => account.name,
            flex: 1.8,
          },
          ...FIGURES.map(([figure, label]) => ({
            label: t(label),
            cell: (account: FinalAccount) => money(account[figure]),
            isFigure: true,
          })),
          {
            label: t('approvals.status'),
            cell: renderStanding,
            isFigure: true,
            flex: 0.8,
          },
        ]}
        onRowPress={vm.open}
      />
    </Screen>
  );
}
