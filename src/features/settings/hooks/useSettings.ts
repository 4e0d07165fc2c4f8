import { useNavigationState } from '@react-navigation/native';
import type { User } from '../../../../core/contracts/accounts';
import { useNavigator } from '../../../shared/application/navigation';
import {
  isForRole,
  useSlices,
  type Routes,
  type SettingsRow,
} from '../../../shared/application/slice';
import {
  usePreference,
  type Preferences,
} from '../../../shared/infrastructure/preferences/preferences';
import { useUser } from '../../../shared/infrastructure/session/session';
import { useSignOut } from '../../accounts';

interface SettingsViewModel {
  user: User | null;
  groups: { name: SettingsRow['group']; rows: SettingsRow[] }[];
  theme: Preferences['theme'];
  setTheme(theme: Preferences['theme']): void;
  open(screen: keyof Routes): void;
  signOut: ReturnType<typeof useSignOut>;
}

export function useSettings(): SettingsViewModel {
  const user = useUser();
  const navigator = useNavigator();
  // With no company or no project, some screens don't exist.
  const openScreens = useNavigationState(state => state.routeNames);
  const [theme, setTheme] = usePreference('theme');
  const rows = useSlices()
    .flatMap(slice => slice.settingsRows ?? [])
    .filter(
      row =>
        openScreens.includes(row.screen) && isForRole(row, user?.role ?? null),
    );
  return {
    user,
    groups: (['company', 'account'] as const)
      .map(name => ({ name, rows: rows.filter(row => row.group === name) }))
      .filter(group => group.rows.length > 0),
    theme,
    setTheme,
    open: screen => navigator.navigate(screen as never),
    signOut: useSignOut(),
  };
}
