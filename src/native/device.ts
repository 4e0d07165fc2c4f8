import moment from 'moment-timezone/moment-timezone.js';
import { getModel, getUniqueId } from 'react-native-device-info';
// Loads the zones to guess among.
import '../../core/domain/calendar';
import type { Device } from '../shared/application/ports/device';

export const device: Device = {
  id: getUniqueId,
  label: getModel,
  locale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  timeZone: () => moment.tz.guess(true),
  now: () => new Date().toISOString(),
};
