import type { ReactElement } from 'react';
import type { InputOf } from '../../../../core/contracts/operation';
import { pieceWorkApi } from '../../../../core/contracts/pieceWork';
import { useTranslation } from '../../../shared/application/translation';
import {
  DecimalField,
  DetailRow,
  FormSheet,
  Notice,
  Panel,
  Text,
  TextField,
} from '../../../shared/ui';
import type { PieceRow } from '../hooks/usePieceWork';

interface Props {
  row: PieceRow;
  onSubmit(input: InputOf<typeof pieceWorkApi.correct>): Promise<unknown>;
  onClose(): void;
}

export function CorrectPieceSheet({ row, ...handlers }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('pieceWork.correct')}
      submitLabel={t('common.save')}
      schema={pieceWorkApi.correct.input}
      initialValues={{ id: row.id, qty: row.entry?.qty }}
      {...handlers}
    >
      <Panel>
        <Text numberOfLines={2}>{row.item}</Text>
        <DetailRow label={row.worker} value={row.day} />
      </Panel>
      {!!row.entry?.payrollRunId && (
        <Notice tone="moving" text={t('pieceWork.alreadyRun')} />
      )}
      <DecimalField
        name="qty"
        label={t('pieceWork.rightQty')}
        hint={t('pieceWork.rightQtyHint')}
        unit={row.unit}
      />
      <TextField name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
