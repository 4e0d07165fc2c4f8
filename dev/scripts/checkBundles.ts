import { execFile } from 'node:child_process';
import { readdir, readFile, rm } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { buildBytecode, type Platform } from '../bytecode';

const OUTPUT = resolve('.cache/bundles');

/** A file that each bundle must hold, which shows that its source map was read right. */
const ENTRIES = {
  ios: 'index.js',
  android: 'index.js',
  web: 'web/main.tsx',
  server: 'server/main.ts',
};

const run = promisify(execFile);

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function buildForPhone(platform: Platform): Promise<void> {
  const megabytes = await buildBytecode(platform, OUTPUT);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
}

async function sourcesOf(bundle: string): Promise<Set<string>> {
  const folder = join(OUTPUT, bundle);
  const names = await readdir(folder, { recursive: true });
  const files = new Set<string>();
  for (const name of names.filter(each => /\.m?js\.map$/.test(each))) {
    const map: { sources: string[] } = JSON.parse(
      await readFile(join(folder, name), 'utf8'),
    );
    for (const source of map.sources) {
      files.add(relative('.', resolve(folder, dirname(name), source)));
    }
  }
  return files;
}

async function checkSources(bundle: string, entry: string): Promise<void> {
  const sources = await sourcesOf(bundle);
  const strays = [...sources].filter(file => /^(dev|test)\//.test(file));
  if (!sources.has(entry)) {
    fail(`${bundle}: its source maps don't list ${entry}`);
  } else if (strays.length > 0) {
    fail(`${bundle}: must not ship ${strays.join(', ')}`);
  } else {
    console.log(`${bundle}: ${sources.size} files, none from dev/ or test/`);
  }
}

async function checkBundles(): Promise<void> {
  await rm(OUTPUT, { recursive: true, force: true });
  await Promise.all([
    // In turn, since NativeWind empties its generated styles whenever Metro starts.
    buildForPhone('ios').then(() => buildForPhone('android')),
    run('npm', [
      'run',
      'build:web',
      '--',
      '--sourcemap',
      `--outDir=${OUTPUT}/web`,
    ]),
    run('npm', ['run', 'build:server', '--', `--outdir=${OUTPUT}/server`]),
  ]);
  for (const [bundle, entry] of Object.entries(ENTRIES)) {
    await checkSources(bundle, entry);
  }
}

void checkBundles();
