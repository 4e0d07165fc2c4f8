import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '../../../shared/application/navigation';
import { useService } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import { OUTBOX } from '../../../shared/infrastructure/outbox';
import { isUntold } from '../../../shared/infrastructure/outbox/items';
import { useDialogs } from '../../../shared/ui';
import { reasonFor } from '../application/reasonFor';

/** Tells the user, once, of everything that the server did not accept. */
export function useRefusalAlerts(): void {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const outbox = useService(OUTBOX);
  const hasNews = useStore(outbox.state, ({ items }) => items.some(isUntold));
  const [isTelling, setIsTelling] = useState(false);

  const tell = useEffectEvent(async (): Promise<void> => {
    const news = outbox.state.getState().items.filter(isUntold);
    setIsTelling(true);
    const shouldReview = await dialogs.confirm({
      title: news.every(({ verdict }) => verdict?.status === 'conflict')
        ? t('common.conflictTitle')
        : t('sync.needsYouCount', { count: news.length }),
      text: `${reasonFor(news[0]?.verdict?.problem, t)}\n\n${t('sync.keptHint')}`,
      confirmLabel: t('sync.review'),
      cancelLabel: t('sync.later'),
    });
    if (shouldReview) {
      navigator.navigate('Sync');
    }
    await outbox.markTold();
    setIsTelling(false);
  });

  useEffect(() => {
    if (hasNews && !isTelling) {
      void tell();
    }
  }, [hasNews, isTelling]);
}
