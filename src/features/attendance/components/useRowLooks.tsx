import { useMemo, type ReactElement } from 'react';
import type { Day } from '../../../../core/domain/calendar';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import type { Column } from '../../../shared/ui';
import type { MusterRow } from '../hooks/useMusterRows';
import { CARD_HEIGHTS, MusterCard } from './MusterCard';
import {
  OvertimeButton,
  RemarkPill,
  StatusChoice,
  type RowProps,
} from './RowParts';

interface RowLooks {
  rowHeight: number;
  renderRow(row: MusterRow): ReactElement;
  columns: Column<MusterRow>[];
}

/** Kept between taps, so that a tap draws its own row and no other. */
export function useRowLooks(
  date: Day,
  { onStatus, onOpen }: Omit<RowProps, keyof MusterRow>,
): RowLooks {
  const { t } = useTranslation();
  const formats = useFormats();
  return useMemo(() => {
    const presses = { onStatus, onOpen };
    return {
      rowHeight: CARD_HEIGHTS[onStatus ? 'marking' : 'reading'],
      renderRow: row => <MusterCard date={date} {...row} {...presses} />,
      columns: [
        { label: t('common.name'), cell: row => row.worker.name, flex: 2 },
        {
          label: t('workers.trade'),
          cell: row => row.worker.trade ?? '',
          flex: 1.8,
        },
        {
          label: t('attendance.title'),
          cell: row => <StatusChoice {...row} {...presses} />,
          flex: onStatus ? 4.4 : 2,
        },
        {
          label: t('attendance.overtimeShort'),
          cell: row => <OvertimeButton {...row} {...presses} />,
          flex: 1.3,
        },
        {
          label: t('attendance.time'),
          cell: ({ mark }) => (mark ? formats.time(mark.markedAt) : ''),
          flex: 1.3,
        },
        {
          label: t('attendance.remarks'),
          cell: row => <RemarkPill mark={row.mark} />,
          flex: 2.8,
        },
      ],
    };
  }, [date, onStatus, onOpen, t, formats]);
}
