import type { LucideIcon } from 'lucide-react-native';

export interface Action {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
}
