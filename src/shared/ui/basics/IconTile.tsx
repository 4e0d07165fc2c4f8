import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  isDanger?: boolean;
}

export function IconTile({ icon, isDanger }: Props): ReactElement {
  return (
    <View
      className={`h-[40px] w-[40px] items-center justify-center rounded-[10px] ${isDanger ? 'bg-problem' : 'bg-tint'}`}
    >
      <Icon icon={icon} tone={isDanger ? 'problem' : 'accent'} />
    </View>
  );
}
