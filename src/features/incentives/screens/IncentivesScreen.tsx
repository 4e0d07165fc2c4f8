import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  ListFrame,
  Pill,
  RowCard,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { GiveIncentiveSheet } from '../components/GiveIncentiveSheet';
import { IncentiveSheet } from '../components/IncentiveSheet';
import { useIncentives } from '../hooks/useIncentives';

export function IncentivesScreen(): ReactElement {
  const { t } = useTranslation();
  const { day, money } = useFormats();
  const vm = useIncentives();
  const giving = useDisclosure();
  const opened = useDisclosure<string>();
  const give = vm.isGiver
    ? { label: t('incentives.give'), icon: Award, onPress: giving.open }
    : undefined;

  return (
    <>
      <ListFrame
        source={vm.incentives}
        header={
          give && !!vm.incentives.data?.length && <Toolbar actions={[give]} />
        }
        empty={{
          icon: Award,
          title: t('incentives.emptyTitle'),
          hint: t('incentives.emptyHint'),
          action: give,
        }}
        renderRow={row => (
          <RowCard
            title={vm.recipientOf(row)}
            subtitle={`${day(row.date)} · ${row.reason}`}
            amount={money(row.amount)}
            pill={vm.pillOf(row)}
            onPress={() => opened.open(row.id)}
          />
        )}
        columns={[
          { label: t('incentives.givenTo'), cell: vm.recipientOf, flex: 2.5 },
          { label: t('common.date'), cell: row => day(row.date) },
          { label: t('common.reason'), cell: row => row.reason, flex: 2.5 },
          {
            label: t('approvals.status'),
            cell: row => {
              const pill = vm.pillOf(row);
              return pill && <Pill {...pill} />;
            },
          },
          {
            label: t('common.amount'),
            cell: row => money(row.amount),
            isFigure: true,
          },
        ]}
        onRowPress={row => opened.open(row.id)}
      />
      {giving.isOpen && <GiveIncentiveSheet onClose={giving.close} />}
      {opened.value && (
        <IncentiveSheet id={opened.value} onClose={opened.close} />
      )}
    </>
  );
}
