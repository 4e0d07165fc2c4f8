import { useContext } from 'react';
import {
  isForRole,
  useSlices,
  type Routes,
  type SliceScreen,
} from '../../shared/application/slice';
import { WorkspaceContext } from '../../shared/application/workspace';
import { ownerKey, useUser } from '../../shared/infrastructure/session/session';

type When = NonNullable<SliceScreen['when']>;
type Stage = Exclude<When, 'always' | 'signedIn'>;

const STAGES: Record<Stage, { home: keyof Routes; opens: When[] }> = {
  signedOut: { home: 'SignIn', opens: ['always', 'signedOut'] },
  noCompany: { home: 'Welcome', opens: ['always', 'signedIn', 'noCompany'] },
  inDoubt: { home: 'RecogniseCompany', opens: ['always', 'inDoubt'] },
  inCompany: { home: 'Projects', opens: ['always', 'signedIn', 'inCompany'] },
  inProject: {
    home: 'Tabs',
    opens: ['always', 'signedIn', 'inCompany', 'inProject'],
  },
};

interface OpenScreens {
  home: keyof Routes;
  screens: SliceScreen[];
  /** Changes when the history must start again from `home`. */
  historyKey: string;
}

export function useOpenScreens(): OpenScreens {
  const user = useUser();
  const workspace = useContext(WorkspaceContext);
  const stage: Stage =
    (workspace?.project && 'inProject') ??
    (workspace && 'inCompany') ??
    (user && (user.isPlaceInDoubt ? 'inDoubt' : 'noCompany')) ??
    'signedOut';
  const { home, opens } = STAGES[stage];
  const screens = useSlices()
    .flatMap(slice => slice.screens ?? [])
    .filter(
      screen =>
        opens.includes(screen.when ?? 'inProject') &&
        isForRole(screen, workspace?.role ?? null),
    )
    // A stack with no history opens its first screen.
    .sort((a, b) => Number(b.name === home) - Number(a.name === home));
  return { home, screens, historyKey: `${ownerKey(user)}:${stage}` };
}
