import type { ReactElement } from 'react';
import { becauseMissing } from '../../../../core/contracts/fields';
import type { InputOf } from '../../../../core/contracts/operation';
import { workerApi } from '../../../../core/contracts/workers';
import type { Day } from '../../../../core/domain/calendar';
import {
  lacksRate,
  RATE_FIELDS,
  WORKER_KINDS,
} from '../../../../core/domain/wages';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { FormSheet } from '../../../shared/ui';
import { shownPay } from '../application/shownPay';
import { useWorkerWrites } from '../hooks/useWorkerWrites';
import { PayFields } from './PayFields';
import { PersonFields } from './PersonFields';

interface Props {
  /** Today unless given. */
  joinedAt?: Day;
  onClose(): void;
}

const WITH_A_RATE = WORKER_KINDS.reduce((schema, kind) => {
  const field = RATE_FIELDS[kind];
  return schema.refine(
    worker => worker.kind !== kind || !lacksRate(worker.paidBy, worker[field]),
    becauseMissing(`${field}Missing`, field),
  );
}, workerApi.create.input);

export function WorkerSheet({ joinedAt, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkspace();
  const { create } = useWorkerWrites();
  const initialValues: Partial<InputOf<typeof workerApi.create>> = {
    projectId: useProject().id,
    kind: 'muster',
    paidBy: 'company',
    joinedAt: joinedAt ?? today,
  };
  return (
    <FormSheet
      title={t('workers.add')}
      submitLabel={t('common.save')}
      schema={WITH_A_RATE}
      initialValues={initialValues}
      toInput={values => ({ ...values, ...shownPay(values) })}
      onSubmit={create}
      onClose={onClose}
    >
      <PersonFields>
        <PayFields />
      </PersonFields>
    </FormSheet>
  );
}
