import type { ReactElement } from 'react';
import type { InputOf } from '../../../../core/contracts/operation';
import { workerApi } from '../../../../core/contracts/workers';
import type { Day } from '../../../../core/domain/calendar';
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
      schema={workerApi.create.input}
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
