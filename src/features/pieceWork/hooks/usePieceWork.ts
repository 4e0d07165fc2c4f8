import Big from 'big.js';
import { useMemo } from 'react';
import {
  pieceWorkApi,
  pieceWorkKind,
  type PieceEntry,
  type PieceInput,
} from '../../../../core/contracts/pieceWork';
import { useFormats } from '../../../shared/application/formats';
import type { LoadableList } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePendingItems } from '../../../shared/infrastructure/outbox';
import {
  usePagedList,
  useWrite,
  type Write,
} from '../../../shared/infrastructure/query';
import type { StatusTone } from '../../../shared/ui';
import { usePieceTexts, type PieceTexts } from './usePieceTexts';

export interface PieceRow extends PieceTexts {
  id: string;
  /** Missing while it waits in the outbox. */
  entry?: PieceEntry | null;
  remark?: { tone: StatusTone; text: string };
}

interface PieceWorkViewModel {
  rows: LoadableList<PieceRow>;
  isKeeper: boolean;
  isOpenToLog: boolean;
  correct: Write<typeof pieceWorkApi.correct>;
}

export function usePieceWork(): PieceWorkViewModel {
  const { t } = useTranslation();
  const formats = useFormats();
  const project = useProject();
  const isKeeper = useWorkspace().can(pieceWorkApi.log);
  const textsOf = usePieceTexts();
  const list = usePagedList(pieceWorkApi.list, { projectId: project.id });
  const queued = usePendingItems(pieceWorkKind, list);

  const data = useMemo(() => {
    function remarkOn({
      qty,
      firstQty,
      reason,
      isAboveMeasured,
    }: PieceEntry): PieceRow['remark'] {
      if (Big(qty).eq(0)) {
        return { tone: 'neutral', text: t('pieceWork.cancelled', { reason }) };
      }
      if (isAboveMeasured) {
        return { tone: 'waiting', text: t('pieceWork.aboveMeasured') };
      }
      return firstQty
        ? {
            tone: 'neutral',
            text: t('pieceWork.corrected', {
              qty: formats.quantity(firstQty),
              reason,
            }),
          }
        : undefined;
    }
    const toRow = (
      id: string,
      input: PieceInput,
      entry?: PieceEntry | null,
    ): PieceRow => ({
      ...textsOf(input),
      id,
      entry,
      remark: entry ? remarkOn(entry) : undefined,
    });
    const listed = list.data?.map(entry => toRow(entry.id, entry, entry));
    const listedIds = new Set(listed?.map(row => row.id));
    const added = queued
      .filter(item => !listedIds.has(item.id))
      .map(item => toRow(item.id, item.input, item.record))
      .reverse();
    return added.length > 0 ? [...added, ...(listed ?? [])] : listed;
  }, [list.data, queued, textsOf, formats, t]);

  return {
    rows: { ...list, data },
    isKeeper,
    isOpenToLog: isKeeper && project.status === 'active',
    correct: useWrite(pieceWorkApi.correct),
  };
}
