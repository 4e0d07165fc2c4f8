import type { ReactElement } from 'react';
import {
  pieceWorkApi,
  type PieceInput,
} from '../../../../core/contracts/pieceWork';
import { useTranslation } from '../../../shared/application/translation';
import {
  DateField,
  DecimalField,
  DetailRow,
  FormSheet,
  Notice,
  Panel,
} from '../../../shared/ui';
import { BoqItemField } from '../../boq';
import { WorkerField } from '../../workers';
import { useLogPiece } from '../hooks/useLogPiece';
import { usePieceQuantity } from '../hooks/usePieceQuantity';

interface Props {
  /** A refused entry, to mend. */
  input?: PieceInput;
  onClose(): void;
}

function QuantityField(): ReactElement {
  const { t } = useTranslation();
  const { unit, worth, warning } = usePieceQuantity();
  return (
    <>
      <DecimalField name="qty" label={t('common.quantity')} unit={unit} />
      {worth && (
        <Panel>
          <DetailRow {...worth} />
        </Panel>
      )}
      {!!warning && <Notice tone="waiting" text={warning} />}
    </>
  );
}

export function LogPieceSheet({ input, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const vm = useLogPiece();
  return (
    <FormSheet
      title={t('pieceWork.log')}
      submitLabel={t('common.save')}
      schema={pieceWorkApi.log.input}
      initialValues={{ date: vm.today, ...input }}
      onSubmit={vm.save}
      onClose={onClose}
    >
      {vm.hasNoPieceWorkers && (
        <Notice tone="neutral" text={t('pieceWork.noWorkers')} />
      )}
      <WorkerField name="workerId" kind="piece" />
      <BoqItemField name="boqItemId" />
      <QuantityField />
      <DateField name="date" label={t('common.date')} latest={vm.today} />
    </FormSheet>
  );
}
