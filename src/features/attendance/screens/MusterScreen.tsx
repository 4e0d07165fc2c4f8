import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../shared/application/formats';
import { ListFrame, useDisclosure } from '../../../shared/ui';
import { WorkerSheet } from '../../workers';
import { MarkSheet } from '../components/MarkSheet';
import { CARD_HEIGHTS, MusterCard } from '../components/MusterCard';
import { MusterFooter } from '../components/MusterFooter';
import { MusterHeader } from '../components/MusterHeader';
import {
  OvertimeButton,
  RemarkPill,
  StatusChoice,
} from '../components/RowParts';
import { useMuster } from '../hooks/useMuster';
import type { MusterRow } from '../hooks/useMusterRows';

export function MusterScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useMuster();
  const adding = useDisclosure();
  const opened = useDisclosure<MusterRow>();
  const { isAllowed, save } = vm.marking;
  const presses = {
    onStatus: isAllowed ? vm.setStatus : undefined,
    onOpen: opened.open,
  };
  const ownGang = t('workers.ownGang');

  return (
    <>
      <ListFrame
        source={vm.rows}
        header={<MusterHeader vm={vm} />}
        empty={{
          icon: ClipboardCheck,
          title: t(
            vm.hasWorkers ? 'attendance.nobodyOnRoll' : 'workers.emptyTitle',
          ),
          hint: t('attendance.emptyHint'),
          action: isAllowed
            ? { label: t('workers.add'), icon: Plus, onPress: adding.open }
            : undefined,
        }}
        keyOf={row => row.worker.id}
        groupOf={row => row.worker.contractorName ?? ownGang}
        rowHeight={CARD_HEIGHTS[isAllowed ? 'marking' : 'reading']}
        renderRow={row => <MusterCard {...row} {...presses} />}
        columns={[
          { label: t('common.name'), cell: row => row.worker.name, flex: 2 },
          {
            label: t('workers.trade'),
            cell: row => row.worker.trade ?? '',
            flex: 1.8,
          },
          {
            label: t('attendance.title'),
            cell: row => <StatusChoice {...row} {...presses} />,
            flex: 4.8,
          },
          {
            label: t('attendance.overtimeShort'),
            cell: row => <OvertimeButton {...row} {...presses} />,
            flex: 1.2,
          },
          {
            label: t('attendance.time'),
            cell: ({ mark }) => (mark ? formats.time(mark.markedAt) : ''),
            flex: 1.2,
          },
          {
            label: t('attendance.remarks'),
            cell: row => <RemarkPill mark={row.mark} />,
            flex: 2.3,
          },
        ]}
        onRowPress={opened.open}
      />
      {!!vm.rows.data?.length && <MusterFooter vm={vm} />}
      {adding.isOpen && (
        <WorkerSheet joinedAt={vm.date} onClose={adding.close} />
      )}
      {opened.value && (
        <MarkSheet
          {...opened.value}
          date={vm.date}
          onSave={isAllowed ? save : undefined}
          onClose={opened.close}
        />
      )}
    </>
  );
}
