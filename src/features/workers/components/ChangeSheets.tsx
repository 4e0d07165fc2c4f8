import type { ReactElement } from 'react';
import { workerApi, type Worker } from '../../../../core/contracts/workers';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { DateField, FormSheet } from '../../../shared/ui';
import { shownPay } from '../application/shownPay';
import { useWorkerWrites } from '../hooks/useWorkerWrites';
import { PayFields } from './PayFields';
import { PersonFields } from './PersonFields';

interface Props {
  worker: Worker;
  onClose(): void;
}

export function DetailsSheet({ worker, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { update } = useWorkerWrites();
  const { id, name, phone, trade, contractorId, joinedAt, leftAt } = worker;
  return (
    <FormSheet
      title={t('workers.edit')}
      submitLabel={t('common.save')}
      schema={workerApi.update.input.required({ name: true, joinedAt: true })}
      initialValues={{
        id,
        name,
        phone,
        trade,
        contractorId,
        joinedAt,
        leftAt: leftAt ?? undefined,
      }}
      onSubmit={update}
      onClose={onClose}
    >
      <PersonFields />
      {leftAt && (
        <DateField
          name="leftAt"
          label={t('workers.leftAt')}
          hint={t('workers.clearLeftHint')}
          isOptional
        />
      )}
    </FormSheet>
  );
}

export function PaySheet({ worker, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkspace();
  const { update } = useWorkerWrites();
  const { id, contractorId, kind, paidBy, dailyWage, pieceRate } = worker;
  return (
    <FormSheet
      title={t('workers.changePay')}
      submitLabel={t('common.save')}
      schema={workerApi.update.input.omit({ contractorId: true })}
      initialValues={{
        id,
        contractorId,
        kind,
        paidBy,
        dailyWage,
        pieceRate,
        startsOn: today,
      }}
      toInput={values => ({ ...values, ...shownPay(values) })}
      onSubmit={update}
      onClose={onClose}
    >
      <PayFields />
      <DateField
        name="startsOn"
        label={t('workers.startsOn')}
        hint={t('workers.startsOnHint')}
      />
    </FormSheet>
  );
}

export function LeaveSheet({ worker, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkspace();
  return (
    <FormSheet
      title={t('workers.leave')}
      submitLabel={t('common.save')}
      schema={workerApi.leave.input}
      initialValues={{ id: worker.id, leftAt: today }}
      onSubmit={useWorkerWrites().leave}
      onClose={onClose}
    >
      <DateField
        name="leftAt"
        label={t('workers.leftAt')}
        hint={t('workers.leaveHint')}
        latest={today}
      />
    </FormSheet>
  );
}

export function RejoinSheet({ worker, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkspace();
  return (
    <FormSheet
      title={t('workers.rejoin')}
      submitLabel={t('common.save')}
      schema={workerApi.rejoin.input}
      initialValues={{ id: worker.id, joinedAt: today }}
      onSubmit={useWorkerWrites().rejoin}
      onClose={onClose}
    >
      <DateField name="joinedAt" label={t('workers.backOn')} />
    </FormSheet>
  );
}
