import { readdirSync } from 'node:fs';
import { basename, resolve } from 'node:path';

async function modulesIn(folder) {
  const modules = [];
  for (const file of readdirSync(folder, { recursive: true }).filter(name =>
    name.endsWith('.ts'),
  )) {
    modules.push({
      slice: basename(file, '.ts'),
      exported: await import(resolve(folder, file)),
    });
  }
  return modules;
}

/** Every operation in the contracts, whether or not anyone remembered it. */
export const findOperations = async () =>
  (await modulesIn('core/contracts')).flatMap(({ slice, exported }) =>
    Object.entries(exported)
      .filter(([name]) => name.endsWith('Api'))
      .flatMap(([, api]) => Object.values(api))
      .map(operation => ({
        slice,
        operation,
        route: `${operation.method} ${operation.path}`,
      })),
  );

export const findRights = async () =>
  (await modulesIn('test/rights')).flatMap(({ slice, exported }) =>
    exported.rights.map(row => ({ ...row, slice })),
  );
