import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createClient, type Client } from './client';
import { localEnvironment } from './localEnvironment';
import { startMailbox, type Mailbox } from './mailbox';

export interface BuiltServer {
  process: ChildProcess;
  /** Calls as the proxy that ends TLS would. */
  visitor: Client;
  mailbox: Mailbox;
  stop(): Promise<void>;
}

interface Launch {
  folder?: string;
  /** Where the server finds dist/web, drizzle and assets. */
  cwd?: string;
  onError?(line: string): void;
}

/** Runs what `npm run build` made, with the production ports, on loopback. */
export async function startBuiltServer(
  databaseUrl: string,
  environment: Record<string, string> = {},
  { folder = 'dist/server', cwd, onError = console.error }: Launch = {},
): Promise<BuiltServer> {
  const mailbox = await startMailbox();
  const child = spawn(process.execPath, [`${folder}/main.mjs`], {
    cwd,
    env: {
      ...process.env,
      ...localEnvironment(databaseUrl, mailbox.smtpUrl),
      TRUST_PROXY: '127.0.0.1',
      LOG_LEVEL: 'info',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(() => reject(new Error('The built server did not start')));
    createInterface(child.stdout).on('line', line => {
      const address = /listening at (http[^"]+)/.exec(line)?.[1];
      if (address) {
        resolve(address);
      } else if (line.startsWith('{"level":5')) {
        onError(line);
      }
    });
  });
  return {
    process: child,
    mailbox,
    visitor: createClient(url, { 'x-forwarded-proto': 'https' }),
    async stop() {
      child.kill();
      await exited;
      await mailbox.stop();
    },
  };
}
