import 'reflect-metadata';
import {
  container as root,
  instanceCachingFactory,
  type DependencyContainer,
} from 'tsyringe';
import { createTranslator } from '../../../core/locales/translator';
import type { Ports } from '../../shared/application/ports';
import {
  PORTS,
  resolve,
  type Provide,
} from '../../shared/application/services';
import { SLICES, type AppSlice } from '../../shared/application/slice';
import { API, createApi } from '../../shared/infrastructure/http/api';
import {
  CONNECTION,
  createConnection,
} from '../../shared/infrastructure/http/connection';
import { TRANSLATOR } from '../../shared/infrastructure/i18n/translator';
import { provideOffline } from '../../shared/infrastructure/outbox/provideOffline';
import {
  createPreferences,
  PREFERENCES,
} from '../../shared/infrastructure/preferences/preferences';
import {
  createQueryClient,
  QUERY_CLIENT,
} from '../../shared/infrastructure/query/queries';
import {
  createSession,
  SESSION,
} from '../../shared/infrastructure/session/session';
import { createPhotos, PHOTOS } from '../../shared/photos/photos';

export function createContainer(
  ports: Ports,
  slices: AppSlice[],
): DependencyContainer {
  const container = root.createChildContainer();
  const provide: Provide = (token, create) =>
    container.register(token, {
      useFactory: instanceCachingFactory(() =>
        create(needed => resolve(container, needed)),
      ),
    });

  provide(PORTS, () => ports);
  provide(SLICES, () => slices);
  provide(TRANSLATOR, createTranslator);
  provide(QUERY_CLIENT, createQueryClient);
  provide(PREFERENCES, () => createPreferences(ports));
  provide(CONNECTION, get =>
    createConnection(
      ports.network,
      () => get(PREFERENCES).getState().serverUrl ?? ports.defaultServerUrl,
      get(TRANSLATOR),
    ),
  );
  provide(SESSION, get => createSession(ports, get(CONNECTION)));
  provide(API, get => createApi(get(CONNECTION), get(SESSION)));
  provide(PHOTOS, get => createPhotos(ports, get(API)));
  provideOffline(provide);
  slices.forEach(slice => slice.register?.(provide));
  return container;
}
