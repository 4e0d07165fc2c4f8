import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { Notice, PageColumn } from '../../../shared/ui';

export function ClosedStrip(): ReactElement | null {
  const { t } = useTranslation();
  return useWorkspace().project?.status === 'closed' ? (
    <PageColumn className="pb-2">
      <Notice tone="neutral" text={t('closeOut.closedStrip')} />
    </PageColumn>
  ) : null;
}
