import { writeFileSync } from 'node:fs';
import 'moment-timezone';
import moment from 'moment-timezone/moment-timezone-utils.js';

// The library's own rules span seven centuries, and would be a tenth of the app.
const [FIRST_YEAR, LAST_YEAR] = [2000, 2100];

const { version, zones, links } = moment.tz.filterLinkPack(
  {
    version: moment.tz.dataVersion,
    zones: moment.tz.names().map(name => moment.tz.zone(name)!),
    links: [],
  },
  FIRST_YEAR,
  LAST_YEAR,
);

writeFileSync(
  'core/domain/timeZones.ts',
  `// Made by "npm run time-zones".\nexport const TIME_ZONES = ${JSON.stringify({ version, zones, links })}\n`,
);
