import Big from 'big.js';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PartyBalance } from '../../../../core/contracts/ledger';
import { PARTY_TYPES } from '../../../../core/contracts/parties';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  Chips,
  HeroBanner,
  ListFrame,
  RowCard,
  SearchField,
} from '../../../shared/ui';
import { BannerFigures } from '../components/BannerFigures';
import { useBalances } from '../hooks/useBalances';
import { useLedgerTexts } from '../hooks/useLedgerTexts';

export function BalancesScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const texts = useLedgerTexts();
  const vm = useBalances();
  const typeOf = ({ type }: Pick<PartyBalance, 'type'>): string =>
    t(`parties.types.${type}`);
  const moneyOrDash = (amount: string): string =>
    Big(amount).eq(0) ? '–' : formats.money(amount);

  return (
    <ListFrame<PartyBalance>
      source={vm.parties}
      header={
        <>
          <Chips {...vm.scope} />
          <HeroBanner
            eyebrow={t('ledger.youOwe')}
            figure={vm.totals ? formats.money(vm.totals.owedToParties) : '–'}
          >
            {vm.totals && (
              <BannerFigures
                figures={[
                  {
                    label: t('ledger.owedToYou'),
                    amount: vm.totals.owedByParties,
                  },
                  {
                    label: t('ledger.retentionHeld'),
                    amount: vm.totals.retentionHeld,
                  },
                  {
                    label: t('ledger.advanceNotYetDue'),
                    amount: vm.totals.advanceNotYetDue,
                  },
                ]}
              />
            )}
          </HeroBanner>
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <SearchField
                label={t('ledger.search')}
                value={vm.parties.search}
                onChange={vm.parties.setSearch}
              />
            </View>
            <Button
              variant="secondary"
              icon={ShieldCheck}
              label={t('ledgerAudit.title')}
              onPress={vm.openAudit}
            />
          </View>
          <Chips
            label={t('parties.type')}
            value={vm.type}
            onChange={vm.setType}
            options={[
              { value: 'all', label: t('common.all') },
              ...PARTY_TYPES.map(type => ({
                value: type,
                label: typeOf({ type }),
              })),
            ]}
          />
        </>
      }
      rowsInSight={3}
      empty={{
        icon: BookOpen,
        title: t('ledger.noPartiesTitle'),
        hint: t('ledger.noPartiesHint'),
        action: { label: t('ledger.openParties'), onPress: vm.openParties },
      }}
      renderRow={party => (
        <RowCard
          title={party.name}
          subtitle={`${typeOf(party)} · ${texts.whoOwes(party.balance)}`}
          amount={formats.money(party.balance)}
          onPress={() => vm.openParty(party)}
        />
      )}
      columns={[
        { label: t('ledger.party'), cell: party => party.name, flex: 1.6 },
        { label: t('parties.type'), cell: typeOf, flex: 0.8 },
        {
          label: t('ledger.retentionHeld'),
          cell: party => moneyOrDash(party.retentionHeld),
          isFigure: true,
        },
        {
          label: t('ledger.advanceNotYetDue'),
          cell: party => moneyOrDash(party.advanceNotYetDue),
          isFigure: true,
          flex: 1.2,
        },
        {
          label: t('ledger.balance'),
          cell: party => formats.money(party.balance),
          isFigure: true,
        },
      ]}
      onRowPress={vm.openParty}
    />
  );
}
