import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Problem } from '../../../../core/contracts/problem';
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
