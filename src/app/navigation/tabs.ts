import type { LucideIcon } from 'lucide-react-native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Role } from '../../../core/domain/roles';
import {
  isForRole,
  TABS,
  useSlices,
  type AppSlice,
  type Tab,
  type TabSection,
} from '../../shared/application/slice';
import { useWorkspace } from '../../shared/application/workspace';

export const TAB_ICONS: Record<Tab, LucideIcon> = {
  Dashboard: LayoutDashboard,
  Site: HardHat,
  Materials: Package,
  Workforce: Users,
  Finance: Wallet,
};

/** In the order of the tabs, so the first is where the role's day starts. */
export const sectionsFor = (slices: AppSlice[], role: Role): TabSection[] =>
  slices
    .flatMap(slice => slice.sections ?? [])
    .filter(section => isForRole(section, role))
    .sort(
      (a, b) => TABS.indexOf(a.tab) - TABS.indexOf(b.tab) || a.order - b.order,
    );

export const useSections = (): TabSection[] =>
  sectionsFor(useSlices(), useWorkspace().role);

export function useTabs(): Tab[] {
  const sections = useSections();
  return TABS.filter(tab => sections.some(section => section.tab === tab));
}
