import type {
  Approval,
  Decision,
  decisionInput,
} from '../../../../core/contracts/approvals';
import type { Operation } from '../../../../core/contracts/operation';
import type {
  ApprovalAction,
  ApprovalWorkflow,
} from '../../../../core/domain/approval';
import { openActions } from '../../../../core/domain/workflow';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useAction, useWrite } from '../../../shared/infrastructure/query';

type DecisionOperation = Operation<typeof decisionInput>;

export interface DecisionProps {
  record: Approval;
  workflow: ApprovalWorkflow;
  operations: {
    verify?: DecisionOperation;
    approve: DecisionOperation;
    reject: DecisionOperation;
  };
  /** Tells the approver what will happen. */
  approveText: string;
}

interface DecisionsViewModel {
  actions: ApprovalAction[];
  /** Says whose turn it is, when it is not the user's. */
  waitingText?: string;
  isBusy: boolean;
  /** Names the version on screen, so that nobody decides on figures that they haven't seen. */
  decision: Decision;
  verify(): void;
  approve(): void;
  reject(decision: Decision): Promise<unknown>;
}

export function useDecisions({
  record,
  workflow,
  operations,
  approveText,
}: DecisionProps): DecisionsViewModel {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const { isBusy, run } = useAction();
  // A workflow with no verifying never offers it.
  const verify = useWrite(operations.verify ?? operations.approve);
  const approve = useWrite(operations.approve);
  const decision = { id: record.id, version: record.timeline.length };
  const ask = (label: string, text: string, write: typeof approve): void =>
    void run(() => write(decision), {
      confirm: { title: label, text, confirmLabel: label },
    });
  const actions = openActions(workflow, record.state, role);
  const nextStep = (['verify', 'approve'] as const).find(step =>
    workflow[step].from.includes(record.state),
  );
  return {
    actions,
    waitingText:
      nextStep && !actions.includes(nextStep)
        ? t(`approvals.waitingTo.${nextStep}`)
        : undefined,
    isBusy,
    decision,
    verify: () => ask(t('approvals.verify'), t('approvals.verifyText'), verify),
    approve: () => ask(t('common.approve'), approveText, approve),
    reject: useWrite(operations.reject),
  };
}
