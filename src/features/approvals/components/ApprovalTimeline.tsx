import type { ReactElement } from 'react';
import type { Approval } from '../../../../core/contracts/approvals';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Section, Timeline } from '../../../shared/ui';
import { useApprovalPill } from '../hooks/useApprovalPill';

export function ApprovalTimeline({
  record,
}: {
  record: Approval;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const pillOf = useApprovalPill();
  return (
    <Section title={t('approvals.timeline')}>
      <Timeline
        events={record.timeline.map((step, index) => ({
          id: String(index),
          pill: pillOf(step.event),
          time: formats.dayAndTime(step.at),
          author: step.byName ?? t('common.deletedUser'),
          text: step.reason ?? undefined,
        }))}
      />
    </Section>
  );
}
