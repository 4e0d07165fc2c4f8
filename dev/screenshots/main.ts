import { chromium } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { build } from 'vite';
import { addLanguage, createTranslator } from '../../core/locales/translator';
import { chromiumOptions } from '../chromium';
import { createClient } from '../client';
import { dropDatabase, localDatabaseUrl } from '../localDatabase';
import { startLocalServer } from '../localServer';
import type { Look } from './camera';
import { gatherPeople } from './people';
import { locate, nameOf } from './stop';
import { STOPS } from './stops';
import { takeTour } from './tour';

const WEB_ROOT = '.cache/screenshots-web';

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true, default: ['390', '1280'] },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    hindi: { type: 'boolean', default: false },
    'large-text': { type: 'boolean', default: false },
    whole: { type: 'boolean', default: false },
    'skip-axe': { type: 'boolean', default: false },
    'same-data': { type: 'boolean', default: false },
    'same-build': { type: 'boolean', default: false },
  },
});

function report(fault: string): void {
  console.error(fault);
  process.exitCode = 1;
}

// Read as text, because a slice's index loads React Native.
readdirSync('src/features')
  .flatMap(
    slice =>
      readFileSync(`src/features/${slice}/index.ts`, 'utf8').match(
        /(?<=\b(path|key): ')[^']+/g,
      ) ?? [],
  )
  .filter(
    declared => !STOPS.some(({ path }) => `/${path}`.endsWith(`/${declared}`)),
  )
  .forEach(declared =>
    report(`${declared} needs a stop in dev/screenshots/stops.ts`),
  );

const databaseUrl = localDatabaseUrl('plinthbook_screenshots');
if (!options['same-data']) {
  await dropDatabase(databaseUrl);
}
if (!options['same-build']) {
  await build({
    configFile: 'web/vite.config.mts',
    logLevel: 'error',
    build: { outDir: resolve(WEB_ROOT) },
  });
}
const server = await startLocalServer(databaseUrl, {}, { webRoot: WEB_ROOT });
const admin = await gatherPeople(createClient(server.url));
const launch = chromiumOptions();
const browser = await chromium.launch({
  ...launch,
  args: [
    ...(launch.args ?? []),
    `--blink-settings=defaultFontSize=${options['large-text'] ? 32 : 16}`,
  ],
});
const language = options.hindi ? 'hi' : 'en';
const translator = createTranslator();
await addLanguage(translator, language);
const t = translator.getFixedT(language);
const folder = `screenshots/${language}${options['large-text'] ? '-large-text' : ''}`;
const wanted = new RegExp(filters.join('|'));
const stops = await locate(
  STOPS.filter(stop => wanted.test(nameOf(stop))),
  admin,
);

await Promise.all(
  options.width.map(width =>
    takeTour(stops, {
      browser,
      url: server.url,
      language,
      t,
      report,
      folder,
      width: Number(width),
      themes: options.theme as Look['themes'],
      isWhole: options.whole,
      shouldRunAxe: !options['skip-axe'],
    }),
  ),
);
await browser.close();
await server.stop();
console.log(`${stops.length} screens and their sheets are in ${folder}/`);
