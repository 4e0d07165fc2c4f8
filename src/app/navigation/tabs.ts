import type { LucideIcon } from 'lucide-react-native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import {
  isForRole,
  TABS,
  useSlices,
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

export function useSections(): TabSection[] {
  const { role } = useWorkspace();
  return useSlices()
    .flatMap(slice => slice.sections ?? [])
    .filter(section => isForRole(section, role))
    .sort((a, b) => a.order - b.order);
}

export function useTabs(): Tab[] {
  const sections = useSections();
  return TABS.filter(tab => sections.some(section => section.tab === tab));
}
