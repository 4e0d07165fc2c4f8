import { Platform } from 'react-native';
import GetLocation, { type Location } from 'react-native-get-location';
import {
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {
  Coordinates,
  Locator,
} from '../shared/application/ports/location';

const PRECISE_WAIT_MS = 10_000;
const ROUGH_WAIT_MS = 5_000;
const FRESH_FOR_MS = 60_000;
const RETRY_PAUSE_MS = 1_000;

/** Null when location is switched off or no fix comes in time. */
const tryFix = (
  isPrecise: boolean,
  timeout: number,
): Promise<Location | null> =>
  GetLocation.getCurrentPosition({
    enableHighAccuracy: isPrecise,
    timeout,
  }).catch(() => null);

async function fixOnAndroid(): Promise<Location | null> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  // Android 12 wants both asked at once, and the user may grant only the rough one.
  const answers = await requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (answers[ACCESS_COARSE_LOCATION] !== RESULTS.GRANTED) {
    return null;
  }
  const isPreciseAllowed = answers[ACCESS_FINE_LOCATION] === RESULTS.GRANTED;
  const precise = isPreciseAllowed ? await tryFix(true, PRECISE_WAIT_MS) : null;
  // Satellites don't reach under a slab, but the network's position does.
  return precise ?? tryFix(false, ROUGH_WAIT_MS);
}

async function fixOnIos(): Promise<Location | null> {
  if (
    (await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) !== RESULTS.GRANTED
  ) {
    return null;
  }
  const deadline = Date.now() + PRECISE_WAIT_MS;
  // iOS first answers with the last place that it knew, which may be another site.
  for (let wait = PRECISE_WAIT_MS; wait > 0; wait = deadline - Date.now()) {
    const fix = await tryFix(true, wait);
    if (!fix || Date.now() - fix.time < FRESH_FOR_MS) {
      return fix;
    }
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_PAUSE_MS));
  }
  return null;
}

async function search(): Promise<Coordinates | null> {
  const fix = await (Platform.OS === 'ios' ? fixOnIos() : fixOnAndroid());
  return fix && { lat: fix.latitude, lng: fix.longitude };
}

let runningSearch: Promise<Coordinates | null> | null = null;

export const locator: Locator = {
  locate() {
    // The library cancels a search when another starts, so callers share one.
    runningSearch ??= search().finally(() => {
      runningSearch = null;
    });
    return runningSearch;
  },
};
