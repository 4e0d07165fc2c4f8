import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  ListFrame,
  Pill,
  RowCard,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { usePendingPill } from '../../../shared/ui/basics/PendingPill';
import { CorrectPieceSheet } from '../components/CorrectPieceSheet';
import { LogPieceSheet } from '../components/LogPieceSheet';
import { usePieceWork, type PieceRow } from '../hooks/usePieceWork';

export function PieceWorkScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = usePieceWork();
  const pending = usePendingPill();
  const logging = useDisclosure();
  const correcting = useDisclosure<PieceRow>();
  const log = vm.isOpenToLog
    ? { label: t('pieceWork.log'), icon: Plus, onPress: logging.open }
    : undefined;
  const renderRemark = ({ entry, remark }: PieceRow): ReactNode => {
    if (!entry) {
      return <Pill {...pending} />;
    }
    return remark?.tone === 'waiting' ? (
      <Pill tone={remark.tone} label={remark.text} />
    ) : (
      remark?.text
    );
  };

  return (
    <>
      <ListFrame
        source={vm.rows}
        header={log && !!vm.rows.data?.length && <Toolbar actions={[log]} />}
        empty={{
          icon: Pickaxe,
          title: t('pieceWork.emptyTitle'),
          hint: t('pieceWork.emptyHint'),
          action: log,
        }}
        renderRow={row => (
          <RowCard
            title={row.worker}
            subtitle={`${row.day}\n${row.item}`}
            amount={row.quantity}
            pill={row.entry ? undefined : pending}
            strip={row.remark}
            onPress={
              vm.isKeeper && row.entry ? () => correcting.open(row) : undefined
            }
          />
        )}
        columns={[
          { label: t('workers.worker'), cell: row => row.worker, flex: 1.3 },
          { label: t('common.date'), cell: row => row.day },
          { label: t('boq.item'), cell: row => row.item, flex: 2.5 },
          { label: t('attendance.remarks'), cell: renderRemark, flex: 1.8 },
          {
            label: t('common.quantity'),
            cell: row => row.quantity,
            isFigure: true,
          },
        ]}
        onRowPress={
          vm.isKeeper ? row => row.entry && correcting.open(row) : undefined
        }
      />
      {logging.isOpen && <LogPieceSheet onClose={logging.close} />}
      {correcting.value && (
        <CorrectPieceSheet
          row={correcting.value}
          onSubmit={vm.correct}
          onClose={correcting.close}
        />
      )}
    </>
  );
}
