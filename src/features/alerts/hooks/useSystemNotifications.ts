import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  ALERT_KIND_NAMES,
  ALERT_KINDS,
} from '../../../../core/contracts/alertKinds';
import type { Alert, AlertPage } from '../../../../core/contracts/alerts';
import type { Topic } from '../../../../core/contracts/operation';
import { useNavigator } from '../../../shared/application/navigation';
import { usePorts } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import { refreshTopics } from '../../../shared/infrastructure/query/queries';
import { compareUnread } from '../application/news';
import { useOpenAlert } from './useOpenAlert';
import { usePush } from './usePush';

const MOST_AT_ONCE = 3;
const SUMMARY_ID = 'summary';

// Its project may be new to this device, and its kind to this release.
const topicsOf = ({ kind }: Alert): Topic[] =>
  ALERT_KIND_NAMES.includes(kind) ? ['projects', ALERT_KINDS[kind].topic] : [];

/** Shows alerts as they arrive, refreshes the screens that they concern, and opens the one that is pressed. */
export function useSystemNotifications(): void {
  const { t } = useTranslation();
  const { notifier } = usePorts();
  const client = useQueryClient();
  const navigator = useNavigator();
  const openAlert = useOpenAlert();
  const unread = useRef<AlertPage>(null);

  async function announce(alerts: Alert[]): Promise<void> {
    if (alerts.length === 0 || (await notifier.permission()) !== 'granted') {
      return;
    }
    const notifications =
      alerts.length > MOST_AT_ONCE
        ? [
            {
              id: SUMMARY_ID,
              title: t('alerts.several'),
              text: alerts.map(({ title }) => title).join(' · '),
            },
          ]
        : alerts.map(({ id, title, text, projectName }) => ({
            id,
            title,
            text: projectName ? `${projectName}: ${text}` : text,
          }));
    for (const notification of notifications) {
      await notifier.show({ ...notification, category: t('alerts.title') });
    }
  }

  usePush(page => {
    // What waited while the app was closed is for the bell alone.
    const { arrived, gone } = compareUnread(unread.current ?? page, page);
    unread.current = page;
    void refreshTopics(client, ['alerts', ...arrived.flatMap(topicsOf)]);
    void announce(arrived.filter(({ isMuted }) => !isMuted));
    gone.forEach(({ id }) => notifier.dismiss(id));
  });

  const open = useEffectEvent((id: string): void => {
    const alert = unread.current?.items.find(item => item.id === id);
    if (alert) {
      openAlert(alert);
    } else {
      navigator.navigate('Alerts');
    }
  });
  const dismissAll = useEffectEvent((): void =>
    [{ id: SUMMARY_ID }, ...(unread.current?.items ?? [])].forEach(({ id }) =>
      notifier.dismiss(id),
    ),
  );

  useEffect(() => {
    const stop = notifier.onPress(id => open(id));
    return () => {
      stop();
      dismissAll();
    };
  }, [notifier]);
}
