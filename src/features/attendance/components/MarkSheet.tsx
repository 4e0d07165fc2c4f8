import type { ReactElement, ReactNode } from 'react';
import { attendanceApi } from '../../../../core/contracts/attendance';
import type { Day } from '../../../../core/domain/calendar';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  ChoiceField,
  DecimalField,
  DetailCard,
  FormSheet,
  Notice,
  Sheet,
  useFieldValue,
} from '../../../shared/ui';
import { useIsLocked } from '../hooks/useIsLocked';
import type { Marking } from '../hooks/useMarking';
import { useMarkTexts } from '../hooks/useMarkTexts';
import type { MusterRow } from '../hooks/useMusterRows';

interface Props extends MusterRow {
  date: Day;
  /** Left out for someone who can only read. */
  onSave?: Marking['save'];
  onClose(): void;
}

const schema = attendanceApi.mark.input.pick({ status: true, otHours: true });

function OvertimeField(): ReactNode {
  const { t } = useTranslation();
  return (
    useFieldValue('status') !== 'absent' && (
      <DecimalField
        name="otHours"
        label={t('attendance.overtimeHours')}
        isOptional
      />
    )
  );
}

export function MarkSheet({
  worker,
  mark,
  date,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { remarksOn, statusOptions, summaryOf } = useMarkTexts();
  const isLocked = useIsLocked(mark);
  const remarks = mark && remarksOn(mark).join(' · ');
  const facts = (
    <>
      <DetailCard
        rows={[
          { label: formats.day(date), value: summaryOf(mark), isStrong: true },
          mark && {
            label: t('attendance.markedAt'),
            value: formats.dayAndTime(mark.markedAt),
          },
          !!mark?.editedAt && {
            label: t('attendance.editedAt'),
            value: formats.dayAndTime(mark.editedAt),
          },
        ]}
      />
      {!!remarks && <Notice tone="waiting" text={remarks} />}
    </>
  );

  if (!onSave || isLocked) {
    return (
      <Sheet title={worker.name} onClose={onClose}>
        {facts}
        {onSave && <Notice tone="neutral" text={t('problems.markLocked')} />}
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={worker.name}
      submitLabel={t('common.save')}
      schema={schema}
      initialValues={{
        status: mark?.status ?? 'present',
        otHours: Number(mark?.otHours) > 0 ? mark?.otHours : null,
      }}
      toInput={({ status, otHours }) => ({
        status,
        otHours: (status !== 'absent' && otHours) || '0',
      })}
      onSubmit={change =>
        onSave([{ ...change, workerId: worker.id, date, seen: mark }])
      }
      onClose={onClose}
    >
      <ChoiceField
        name="status"
        label={t('attendance.title')}
        options={statusOptions()}
      />
      <OvertimeField />
      {facts}
    </FormSheet>
  );
}
