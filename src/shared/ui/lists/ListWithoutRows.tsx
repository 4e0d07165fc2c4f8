import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { LoadableList } from '../../application/loadable';
import { useTranslation } from '../../application/translation';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { Spinner } from '../states/Spinner';

interface Props {
  source: LoadableList<unknown> & { search?: string };
  empty: EmptyStateProps;
}

export function ListWithoutRows({
  source: { data, problem, hasMore, search },
  empty,
}: Props): ReactNode {
  const { t } = useTranslation();
  if (!data) {
    return !problem && <Spinner />;
  }
  if (hasMore) {
    return null;
  }
  return search?.trim() ? (
    <EmptyState
      icon={SearchX}
      title={t('ui.noMatches')}
      hint={t('ui.noMatchesHint')}
    />
  ) : (
    <EmptyState {...empty} />
  );
}
