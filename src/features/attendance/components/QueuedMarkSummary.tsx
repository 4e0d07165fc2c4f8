import type { ReactElement } from 'react';
import type { attendanceApi } from '../../../../core/contracts/attendance';
import { useFormats } from '../../../shared/application/formats';
import type { SummaryProps } from '../../../shared/application/queuedKinds';
import { useTranslation } from '../../../shared/application/translation';
import { Text } from '../../../shared/ui';
import { useWorkers } from '../../workers';
import { useMarkTexts } from '../hooks/useMarkTexts';

export function QueuedMarkSummary({
  input,
  serverCopy,
}: SummaryProps<typeof attendanceApi.mark>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { summaryOf } = useMarkTexts();
  const worker = useWorkers().data?.find(({ id }) => id === input.workerId);
  return (
    <>
      <Text variant="rowTitle">{worker?.name ?? t('workers.worker')}</Text>
      <Text tone="muted">{`${formats.day(input.date)} · ${summaryOf(input)}`}</Text>
      {serverCopy && (
        <Text>
          {t('attendance.serverHas', { mark: summaryOf(serverCopy) })}
        </Text>
      )}
    </>
  );
}
