import type { BoqItem } from '../../core/contracts/boq';
import type { Party } from '../../core/contracts/parties';
import type { Project } from '../../core/contracts/projects';
import {
  dayIn,
  instantAt,
  type Day,
  type Instant,
} from '../../core/domain/calendar';
import type { Role } from '../../core/domain/roles';
import type { Client } from '../client';
import type { Random } from '../random';

export const SAMPLE_TIME_ZONE = 'Asia/Kolkata';

export type Trade = 'civil' | 'masonry' | 'finishes' | 'services';
export type SampleFirm =
  Trade | 'cementVendor' | 'steelVendor' | 'quarryVendor';

export interface SampleSite {
  project: Project;
  items: (BoqItem & { trade: Trade })[];
  /** Every day but Sundays, from the start to today. */
  workingDays: Day[];
  /** 1 is on plan. */
  pace: number;
}

/** A signed-in client for each role. The contractor's party is `firms.civil`. */
export interface Sample extends Record<Role, Client> {
  random: Random;
  firms: Record<SampleFirm, Party>;
  sites: SampleSite[];
}

/** Something that moves money. These are played in date order, so that ledgers read as real ones do. */
export interface Happening {
  date: Day;
  act(): Promise<unknown>;
}

export const sampleToday = (): Day =>
  dayIn(SAMPLE_TIME_ZONE, new Date().toISOString());

/** A time on the site's clock, never later than now. */
export const siteTime = (day: Day, clockTime: string): Instant =>
  new Date(
    Math.min(
      Date.parse(instantAt(SAMPLE_TIME_ZONE, day, clockTime)),
      Date.now(),
    ),
  ).toISOString();
