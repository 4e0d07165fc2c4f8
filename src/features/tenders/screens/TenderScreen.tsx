import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  Loaded,
  Screen,
  ScrollBody,
  SectionTabs,
  useDisclosure,
} from '../../../shared/ui';
import { Comparison } from '../components/Comparison';
import { TenderOverview } from '../components/TenderOverview';
import { TenderSheet } from '../components/TenderSheet';
import { useTender } from '../hooks/useTender';

export function TenderScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useTender();
  const editing = useDisclosure();
  const { data } = vm.tender;
  return (
    <Screen
      header={
        <DetailHeader
          title={data?.title ?? t('tenders.one')}
          onEdit={vm.isOpen ? editing.open : undefined}
        />
      }
    >
      <SectionTabs
        value={vm.page}
        onChange={vm.showPage}
        options={[
          { value: 'bids', label: t('tenders.bids'), count: data?.bidCount },
          { value: 'compare', label: t('tenders.compare') },
        ]}
      />
      {vm.page === 'compare' ? (
        <Comparison tender={vm.tender} />
      ) : (
        <ScrollBody>
          <Loaded source={vm.tender}>
            {tender => <TenderOverview tender={tender} vm={vm} />}
          </Loaded>
        </ScrollBody>
      )}
      {editing.isOpen && <TenderSheet tender={data} onClose={editing.close} />}
    </Screen>
  );
}
