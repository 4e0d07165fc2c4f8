import { useEffect, useEffectEvent } from 'react';
import type { AlertPage } from '../../../../core/contracts/alerts';
import { usePorts, useService } from '../../../shared/application/services';
import { CONNECTION } from '../../../shared/infrastructure/http/connection';
import { usePreference } from '../../../shared/infrastructure/preferences/preferences';
import { useIsOnline } from '../../../shared/infrastructure/query';
import { SESSION } from '../../../shared/infrastructure/session/session';

const TOKEN_RETRY_MS = 30_000;

/** Keeps the gateway registered, with a fresh token, for as long as the device is online. */
export function usePush(onUnread: (unread: AlertPage) => void): void {
  const { createPushGateway } = usePorts();
  const session = useService(SESSION);
  const url = useService(CONNECTION).serverUrl();
  const [language] = usePreference('language');
  const isOnline = useIsOnline();
  const receive = useEffectEvent(onUnread);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const gateway = createPushGateway({ url, language });
    let isWanted = true;
    let retry: ReturnType<typeof setTimeout> | undefined;

    async function register(refusedToken: string | null): Promise<void> {
      clearTimeout(retry);
      const token = await session.renew(refusedToken).catch(() => null);
      if (isWanted) {
        gateway.register(token);
        retry = token
          ? undefined
          : setTimeout(() => register(refusedToken), TOKEN_RETRY_MS);
      }
    }

    gateway.onMessage(message =>
      message.type === 'alerts' ? receive(message) : register(message.token),
    );
    void register(null);
    return () => {
      isWanted = false;
      clearTimeout(retry);
      gateway.register(null);
    };
  }, [createPushGateway, session, url, language, isOnline]);
}
