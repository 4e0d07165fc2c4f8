import { incentiveApi } from '../../../../core/contracts/incentives';
import type { Day } from '../../../../core/domain/calendar';
import { groupBy } from '../../../../core/domain/groupBy';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWrite, type Write } from '../../../shared/infrastructure/query';
import type { SelectOption } from '../../../shared/ui';
import { useWorkerOptions, useWorkers } from '../../workers';

export const RECIPIENT_FIELDS = [
  'workerId',
  'gangId',
  'workerIds',
  'partyId',
] as const;
export type RecipientField = (typeof RECIPIENT_FIELDS)[number];

type FormValues = Record<string, unknown> & { to: RecipientField };

export interface GiveIncentiveViewModel {
  today: Day;
  currency: string;
  workers: SelectOption<string>[];
  gangs: SelectOption<string>[];
  initialValues: FormValues;
  toInput(values: FormValues): unknown;
  give: Write<typeof incentiveApi.give>;
}

export function useGiveIncentive(): GiveIncentiveViewModel {
  const { today, currency } = useWorkspace();
  const ours = (useWorkers().data ?? []).filter(
    worker => worker.paidBy === 'company',
  );
  const ourIds = new Set(ours.map(worker => worker.id));
  return {
    today,
    currency,
    workers: useWorkerOptions().filter(option => ourIds.has(option.value)),
    gangs: [...groupBy(ours, worker => worker.contractorId)].flatMap(
      ([value, [member]]) =>
        value ? { value, label: member?.contractorName ?? '' } : [],
    ),
    initialValues: {
      projectId: useProject().id,
      to: 'workerId',
      date: today,
      split: 'equal',
    },
    toInput: ({
      projectId,
      amount,
      reason,
      date,
      split,
      from,
      to,
      ...chosen
    }) => ({
      projectId,
      amount,
      reason,
      date,
      // Blank rather than left out, so that the error stands beside the field on show.
      [to]: chosen[to] ?? '',
      ...(to !== 'workerId' && split === 'days' && { split, from }),
    }),
    give: useWrite(incentiveApi.give),
  };
}
