import type { Operation } from '../../core/contracts/operation';
import { projectApi } from '../../core/contracts/projects';
import type { Role } from '../../core/domain/roles';
import type { Client } from '../client';
import type { Step } from './steps';

type Fields = Record<string, unknown>;
type Finder = (admin: Client, projectId: string) => Promise<string>;

/** A place in the app, and how to get there in the sample company. */
export interface Stop {
  /** A screen's path as its slice declares it, or a tab and its section. */
  path: string;
  /** The admin unless given. A newcomer has no company; a claimant finds one made under their address. */
  as?: Role | 'visitor' | 'newcomer' | 'claimant';
  /** One for each parameter of the path. */
  params?: (string | Finder)[];
  /** Tells apart two stops of one person at one path. */
  variant?: string;
  /** For each sheet there, the steps that open it. */
  sheets?: (Step | Step[])[];
}

export type LocatedStop = Stop & { address: string };

/** Stands for any value but null. */
export const ANY = '';

/** Finds a field of the first record on a list that has the wanted values. */
export const first =
  (list: Operation, wanted: Fields = {}, field = 'id'): Finder =>
  async (admin, projectId) => {
    const { items } = (await admin.call(list, {
      projectId,
      limit: 200,
      ...wanted,
    })) as { items: Fields[] };
    const found = items.find(item =>
      Object.entries(wanted).every(([name, value]) =>
        value === ANY ? item[name] !== null : item[name] === value,
      ),
    );
    if (!found) {
      throw new Error(
        `The sample has no ${list.path} with ${JSON.stringify(wanted)}`,
      );
    }
    return String(found[field]);
  };

/** Gives each stop its address under /app/, in the project that the app opens first. */
export async function locate(
  stops: Stop[],
  admin: Client,
): Promise<LocatedStop[]> {
  const [project] = (await admin.call(projectApi.list, {})).items;
  return Promise.all(
    stops.map(async stop => {
      const values = await Promise.all(
        (stop.params ?? []).map(param =>
          typeof param === 'string' ? param : param(admin, project!.id),
        ),
      );
      return {
        ...stop,
        address: stop.path.replace(/:\w+/g, () => values.shift()!),
      };
    }),
  );
}

export const nameOf = ({ path, variant, as }: Stop): string =>
  [path.replace(/\/:?/g, '-'), variant, as && `as-${as}`]
    .filter(Boolean)
    .join('-');
