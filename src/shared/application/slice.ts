import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { AlertKind } from '../../../core/contracts/alertKinds';
import type { Operation } from '../../../core/contracts/operation';
import type { Role } from '../../../core/domain/roles';
import type { QueuedKind } from './queuedKinds';
import { serviceToken, useService, type Provide } from './services';

export { onDemand } from './onDemand';

export const TABS = [
  'Dashboard',
  'Site',
  'Materials',
  'Workforce',
  'Finance',
] as const;
export type Tab = (typeof TABS)[number];
export type TabParams = Record<Tab, { section?: string } | undefined>;

/** Every screen with its parameters. Each slice adds its own, in its `index.ts`. */
export interface Routes {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

/** Places on one slice's screen that slices built on top of it can fill, each with its props. */
export interface Slots {
  underTabHeader: object;
}

interface ForRoles {
  /** Left out, anyone. */
  roles?: readonly Role[];
}

export interface SliceScreen extends ForRoles {
  name: keyof Routes;
  /** Its address in a browser, under /app/. */
  path: string;
  /** `inProject` unless given. */
  when?:
    | 'always'
    | 'signedOut'
    | 'signedIn'
    | 'noCompany'
    | 'inDoubt'
    | 'inCompany'
    | 'inProject';
  component: ComponentType;
}

/** One of the pages under a tab. A role sees a tab when it may see one of its sections. */
export interface TabSection extends ForRoles {
  tab: Tab;
  key: string;
  label: ParseKeys;
  order: number;
  component: ComponentType;
}

export interface QuickAction extends ForRoles {
  label: ParseKeys;
  icon: LucideIcon;
  Sheet: ComponentType<{ onClose(): void }>;
}

export interface SettingsRow extends ForRoles {
  group: 'company' | 'account';
  label: ParseKeys;
  icon: LucideIcon;
  screen: keyof Routes;
}

/** A read that the site can't do without. It is fetched ahead for each role that may make it. */
export interface OfflineRead {
  operation: Operation;
  input(site: { projectId: string; today: string }): Record<string, unknown>;
  isWholeList?: boolean;
  /** Keeps the first page of a list that is read a page at a time. */
  isPaged?: boolean;
}

/** What a feature adds to the app. */
export interface AppSlice {
  screens?: SliceScreen[];
  sections?: TabSection[];
  quickActions?: QuickAction[];
  settingsRows?: SettingsRow[];
  headerButtons?: (ForRoles & { order: number; component: ComponentType })[];
  /** Mounted for as long as the user is in a company, to run work in the background. */
  companions?: ComponentType[];
  panels?: {
    [Name in keyof Slots]?: (ForRoles & {
      component: ComponentType<Slots[Name]>;
    })[];
  };
  /** What an alert opens: a screen, which gets the record's id as `id`, or a tab's section. */
  alertLinks?: {
    [Kind in AlertKind]?: keyof Routes | { tab: Tab; section: string };
  };
  offlineReads?: OfflineRead[];
  queuedKinds?: QueuedKind[];
  register?(provide: Provide): void;
}

export const SLICES = serviceToken<AppSlice[]>('slices');

export const useSlices = (): AppSlice[] => useService(SLICES);

export const isForRole = ({ roles }: ForRoles, role: Role | null): boolean =>
  !roles || (role !== null && roles.includes(role));
