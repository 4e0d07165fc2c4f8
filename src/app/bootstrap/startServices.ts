import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { DependencyContainer } from 'tsyringe';
import { addLanguage } from '../../../core/locales/translator';
import { loadCodeOf } from '../../shared/application/onDemand';
import { PORTS, resolve } from '../../shared/application/services';
import { SLICES } from '../../shared/application/slice';
import { CONNECTION } from '../../shared/infrastructure/http/connection';
import { TRANSLATOR } from '../../shared/infrastructure/i18n/translator';
import { OUTBOX } from '../../shared/infrastructure/outbox/outbox';
import { SENDER } from '../../shared/infrastructure/outbox/sender';
import { startOffline } from '../../shared/infrastructure/outbox/startOffline';
import { PREFERENCES } from '../../shared/infrastructure/preferences/preferences';
import { SESSION } from '../../shared/infrastructure/session/session';
import { forgetAbandonedPhotos } from '../../shared/photos/forgetAbandoned';
import { sectionsFor } from '../navigation/tabs';

/** Restores what the device kept and connects the services to each other. It waits for no network. */
export async function startServices(
  container: DependencyContainer,
): Promise<void> {
  const { device, network } = resolve(container, PORTS);
  const preferences = resolve(container, PREFERENCES);
  const session = resolve(container, SESSION);
  const translator = resolve(container, TRANSLATOR);

  async function applyLanguage(): Promise<void> {
    const { language } = preferences.getState();
    await addLanguage(translator, language);
    await translator.changeLanguage(language);
    device.declareLanguage?.(language);
  }

  const watchServer = (): void =>
    onlineManager.setEventListener(setOnline =>
      network.watchOnline(
        resolve(container, CONNECTION).serverUrl(),
        setOnline,
      ),
    );

  await Promise.all([preferences.persist.rehydrate(), session.restore()]);
  const role = session.state.getState().user?.role;
  const [home] = role ? sectionsFor(resolve(container, SLICES), role) : [];
  void loadCodeOf([home?.component]);
  await applyLanguage();
  watchServer();
  await startOffline(container);
  preferences.subscribe((now, before) => {
    if (now.language !== before.language) {
      void applyLanguage();
    }
    if (now.serverUrl !== before.serverUrl) {
      watchServer();
    }
  });
  const outbox = resolve(container, OUTBOX);
  const { hurry } = resolve(container, SENDER);
  onlineManager.subscribe(hurry);
  focusManager.subscribe(
    isFocused =>
      isFocused && outbox.load(outbox.state.getState().owner).then(hurry),
  );
  forgetAbandonedPhotos(resolve(container, PORTS)).catch(console.warn);
  AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
}
