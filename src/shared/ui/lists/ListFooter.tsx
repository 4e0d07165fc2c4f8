import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { LoadableList } from '../../application/loadable';
import { useTranslation } from '../../application/translation';
import { Button } from '../basics/Button';
import { ProblemNotice } from '../states/ProblemNotice';
import { Spinner } from '../states/Spinner';

export function ListFooter({
  source,
}: {
  source: LoadableList<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const { data, problem, hasMore, isRefreshing, refresh, loadMore } = source;
  // A browser has no pull to refresh.
  const hasRefreshButton =
    Platform.OS === 'web' && !!data && !hasMore && !problem;
  return (
    <View className="pb-28 pt-2">
      {hasMore &&
        (problem ? (
          <ProblemNotice problem={problem} onRetry={loadMore} />
        ) : (
          <Spinner label={t('ui.loadingMore')} />
        ))}
      {hasRefreshButton && (
        <View className="items-center">
          <Button
            variant="plain"
            icon={RefreshCw}
            label={t('ui.refresh')}
            isBusy={isRefreshing}
            onPress={refresh}
          />
        </View>
      )}
    </View>
  );
}
