import Big from 'big.js';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import type { Advance } from '../../../../core/contracts/advances';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  ListFrame,
  Pill,
  RowCard,
  Toolbar,
  useDisclosure,
  type Column,
  type PillProps,
  type SelectOption,
} from '../../../shared/ui';
import { useAdvances } from '../hooks/useAdvances';
import { GiveAdvanceSheet } from './GiveAdvanceSheet';

/** The project's advances. Given `workers` to choose from, it keeps to workers. */
export function AdvanceList({
  workers,
}: {
  workers?: SelectOption<string>[];
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useAdvances(!!workers);
  const giving = useDisclosure();
  const give = vm.isGiver
    ? { label: t('advances.give'), icon: HandCoins, onPress: giving.open }
    : undefined;

  function pillOf({ isOffset, outstanding }: Advance): PillProps {
    if (isOffset) {
      return { label: t('approvals.states.offset'), tone: 'neutral' };
    }
    return Big(outstanding).eq(0)
      ? { label: t('advances.recovered'), tone: 'done' }
      : {
          label: t('advances.left', { amount: formats.money(outstanding) }),
          tone: 'waiting',
        };
  }
  const renderPill = (advance: Advance): ReactElement => (
    <Pill {...pillOf(advance)} />
  );
  const columns: Column<Advance>[] = [
    {
      label: t('advances.givenTo'),
      cell: advance => advance.partyName,
      flex: 1.5,
    },
    { label: t('common.date'), cell: advance => formats.day(advance.date) },
    {
      label: t('advances.note'),
      cell: advance => advance.note ?? '',
      flex: 1.5,
    },
    {
      label: t('common.amount'),
      cell: advance => formats.money(advance.amount),
      isFigure: true,
    },
    {
      label: t('advances.recovery'),
      cell: renderPill,
      isFigure: true,
      flex: 1.5,
    },
  ];

  return (
    <>
      <ListFrame
        source={vm.advances}
        header={
          give && !!vm.advances.data?.length && <Toolbar actions={[give]} />
        }
        empty={{
          icon: HandCoins,
          title: t('advances.emptyTitle'),
          hint: t('advances.emptyHint'),
          action: give,
        }}
        renderRow={advance => (
          <RowCard
            title={advance.partyName}
            subtitle={[formats.day(advance.date), advance.note]
              .filter(Boolean)
              .join(' · ')}
            amount={formats.money(advance.amount)}
            strip={{ tone: pillOf(advance).tone, text: pillOf(advance).label }}
            onPress={() => vm.open(advance)}
          />
        )}
        columns={columns}
        onRowPress={vm.open}
      />
      {giving.isOpen && (
        <GiveAdvanceSheet workers={workers} onClose={giving.close} />
      )}
    </>
  );
}
