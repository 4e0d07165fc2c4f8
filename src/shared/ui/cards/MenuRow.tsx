import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from '../basics/action';
import { Icon } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface Props extends Action {
  hint?: string;
  value?: string;
  isDanger?: boolean;
}

export function MenuRow({
  icon,
  label,
  hint,
  value,
  isDanger,
  onPress,
}: Props): ReactElement {
  const words = (
    <View className="shrink grow basis-28">
      <Text variant="rowTitle" tone={isDanger ? 'danger' : 'default'}>
        {label}
      </Text>
      {!!hint && <Text tone="muted">{hint}</Text>}
    </View>
  );
  return (
    <Touchable
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 rounded-xl border border-line bg-card px-[16px] py-3 web:hover:border-input"
    >
      {icon && <IconTile icon={icon} isDanger={isDanger} />}
      {value ? (
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          {words}
          <Text tone="muted" className="max-w-full">
            {value}
          </Text>
        </View>
      ) : (
        words
      )}
      <Icon icon={ChevronRight} tone="muted" />
    </Touchable>
  );
}
