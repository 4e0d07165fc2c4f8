import { useMemo } from 'react';
import type { PieceInput } from '../../../../core/contracts/pieceWork';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { useFormats } from '../../../shared/application/formats';
import { useBoqItems } from '../../boq';
import { useWorkers } from '../../workers';

export type PieceTexts = Record<
  'worker' | 'item' | 'unit' | 'quantity' | 'day',
  string
>;

/** Names come from the lists that are kept offline, so a queued entry reads like a stored one. */
export function usePieceTexts(): (input: PieceInput) => PieceTexts {
  const formats = useFormats();
  const workers = useWorkers().data;
  const items = useBoqItems().data;
  return useMemo(() => {
    const names = new Map(workers?.map(worker => [worker.id, worker.name]));
    const itemById = new Map(items?.map(item => [item.id, item]));
    return ({ workerId, boqItemId, qty, date }) => {
      const {
        code = '',
        description = '',
        unit = '',
      } = itemById.get(boqItemId) ?? {};
      return {
        worker: names.get(workerId) ?? '',
        item: itemTitle({ code, description }),
        unit,
        quantity: formats.quantity(qty, unit),
        day: formats.day(date),
      };
    };
  }, [workers, items, formats]);
}
