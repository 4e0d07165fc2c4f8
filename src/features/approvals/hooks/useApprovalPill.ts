import type {
  ApprovalEvent,
  ApprovalState,
} from '../../../../core/domain/approval';
import { useTranslation } from '../../../shared/application/translation';
import type { PillProps, StatusTone } from '../../../shared/ui';

type Stage = ApprovalState | ApprovalEvent;

const TONES: Record<Stage, StatusTone> = {
  draft: 'neutral',
  created: 'neutral',
  edited: 'neutral',
  verified: 'moving',
  approved: 'moving',
  posted: 'done',
  rejected: 'problem',
  offset: 'neutral',
  certified: 'waiting',
  closed: 'neutral',
  reopened: 'moving',
};

export function useApprovalPill(): (stage: Stage) => PillProps {
  const { t } = useTranslation();
  return stage => ({
    label: t(`approvals.states.${stage}`),
    tone: TONES[stage],
  });
}
