import type { Locator } from '../../src/shared/application/ports/location';

const FIX_TIMEOUT_MS = 15_000;

export const locator: Locator = {
  locate: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        {
          enableHighAccuracy: true,
          timeout: FIX_TIMEOUT_MS,
          maximumAge: 60_000,
        },
      ),
    ),
};
