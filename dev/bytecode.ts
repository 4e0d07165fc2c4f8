import { execFile } from 'node:child_process';
import { mkdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

export type Platform = 'ios' | 'android';

const run = promisify(execFile);

/** Uses the options that Gradle and Xcode use for a release. Answers the size in megabytes. */
export async function buildBytecode(
  platform: Platform,
  folder: string,
): Promise<number> {
  const script = join(folder, platform, 'index.js');
  const bytecode = join(folder, platform, 'index.hbc');
  await mkdir(dirname(script), { recursive: true });
  await run('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
  ]);
  await run(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  ]);
  return (await stat(bytecode)).size / 1e6;
}
