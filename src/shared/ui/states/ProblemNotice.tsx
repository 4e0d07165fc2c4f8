import type { ReactElement } from 'react';
import type { Problem } from '../../../../core/contracts/problem';
import { useTranslation } from '../../application/translation';
import { Notice } from '../basics/Notice';

interface Props {
  problem: Problem | null;
  onRetry?(): void;
}

export function ProblemNotice({
  problem,
  onRetry,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  return (
    problem && (
      <Notice
        tone="problem"
        text={problem.detail}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      />
    )
  );
}
