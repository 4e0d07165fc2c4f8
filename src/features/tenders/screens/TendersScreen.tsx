import Gavel from 'lucide-react-native/icons/gavel';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { TenderSummary } from '../../../../core/contracts/tenders';
import { useTranslation } from '../../../shared/application/translation';
import {
  ListFrame,
  Pill,
  RowCard,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { TenderSheet } from '../components/TenderSheet';
import { useTenders } from '../hooks/useTenders';

export function TendersScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useTenders();
  const adding = useDisclosure();
  const action = vm.isAddable
    ? { icon: Plus, label: t('tenders.add'), onPress: adding.open }
    : undefined;
  const sizeOf = ({ itemCount, bidCount }: TenderSummary): string =>
    `${t('bills.itemCount', { count: itemCount })} · ${t('tenders.bidCount', { count: bidCount })}`;
  const renderState = (tender: TenderSummary): ReactElement => (
    <Pill {...vm.pillOf(tender)} />
  );
  return (
    <>
      <ListFrame
        source={vm.tenders}
        header={
          action && !!vm.tenders.data?.length && <Toolbar actions={[action]} />
        }
        empty={{
          icon: Gavel,
          title: t('tenders.emptyTitle'),
          hint: t('tenders.emptyHint'),
          action,
        }}
        renderRow={tender => (
          <RowCard
            title={tender.title}
            subtitle={tender.awardedToName ?? sizeOf(tender)}
            pill={vm.pillOf(tender)}
            onPress={() => vm.open(tender)}
          />
        )}
        columns={[
          {
            label: t('tenders.one'),
            cell: ({ number, title }) => `${number} · ${title}`,
            flex: 2.5,
          },
          { label: t('tenders.bids'), cell: sizeOf, flex: 1.2 },
          {
            label: t('tenders.awardedTo'),
            cell: tender => tender.awardedToName ?? '–',
            flex: 1.8,
          },
          { label: t('approvals.status'), cell: renderState, isFigure: true },
        ]}
        onRowPress={vm.open}
      />
      {adding.isOpen && <TenderSheet onClose={adding.close} />}
    </>
  );
}
