import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { ENTRY_KINDS } from '../../../../core/domain/ledger';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Chips, FieldRow, ListFrame, Select } from '../../../shared/ui';
import { useLedgerTexts } from '../hooks/useLedgerTexts';
import { PERIODS, type PartyLedgerViewModel } from '../hooks/usePartyLedger';
import { EntryCard } from './EntryCard';
import { PartyBanner } from './PartyBanner';

export function PartyLedger({
  vm,
}: {
  vm: PartyLedgerViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const texts = useLedgerTexts();
  const isCompanyWide = vm.scope.value === 'company';
  return (
    <ListFrame
      source={vm.entries}
      header={
        <>
          <Chips {...vm.scope} />
          {vm.party.data && <PartyBanner party={vm.party.data} />}
          <FieldRow>
            <Select
              label={t('ledger.kind')}
              isLabelHidden
              value={vm.kind}
              onChange={kind => vm.setKind(kind ?? 'all')}
              options={[
                { value: 'all' as const, label: t('ledger.allEntries') },
                ...ENTRY_KINDS.map(kind => ({
                  value: kind,
                  label: t(`ledger.kinds.${kind}`),
                })),
              ]}
            />
            <Select
              label={t('ledger.period')}
              isLabelHidden
              value={vm.period}
              onChange={period => vm.setPeriod(period ?? 'always')}
              options={PERIODS.map(period => ({
                value: period,
                label: t(`ledger.periods.${period}`),
              }))}
            />
          </FieldRow>
        </>
      }
      rowsInSight={3}
      empty={{
        icon: BookOpen,
        title: t('ledger.noEntriesTitle'),
        hint: t(vm.isFiltered ? 'ledger.noMatchHint' : 'ledger.noEntriesHint'),
      }}
      renderRow={entry => (
        <EntryCard
          entry={entry}
          shouldNameProject={isCompanyWide}
          onPress={() => vm.openEntry(entry)}
        />
      )}
      columns={[
        { label: t('ledger.entry'), cell: texts.title, flex: 1.3 },
        {
          label: t('ledger.postedAt'),
          cell: entry => formats.dayAndTime(entry.postedAt),
          flex: 1.3,
        },
        {
          label: t('common.description'),
          cell: entry =>
            [
              isCompanyWide && entry.projectName,
              texts.offsetRemark(entry),
              entry.reason,
            ]
              .filter(Boolean)
              .join(' · '),
          flex: 2,
        },
        { label: t('common.amount'), cell: texts.effect, isFigure: true },
        {
          label: t('ledger.balance'),
          cell: entry => formats.money(entry.balanceAfter ?? '0'),
          isFigure: true,
        },
      ]}
      onRowPress={vm.openEntry}
    />
  );
}
