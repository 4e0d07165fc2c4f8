import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Platform, Switch, View } from 'react-native';
import { IconTile } from '../basics/IconTile';
import { PressArea } from '../basics/PressArea';
import { Text } from '../basics/Text';
import { useColours } from '../theme/colours';

interface Props {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  isDisabled,
}: Props): ReactElement {
  const colours = useColours();
  // The browser's switch is small and has a green thumb unless told otherwise.
  const browserLook = Platform.OS === 'web' && {
    activeThumbColor: colours.onAccent,
    style: { height: 26 },
  };
  return (
    <View className="flex-row items-center rounded-xl border border-line bg-card pr-[16px]">
      <PressArea
        onPress={isDisabled ? undefined : () => onChange(!value)}
        className="min-h-14 flex-1 flex-row items-center gap-3 px-[16px] py-3"
      >
        {icon && <IconTile icon={icon} />}
        <View className="flex-1">
          <Text variant="rowTitle">{label}</Text>
          {!!hint && <Text tone="muted">{hint}</Text>}
        </View>
      </PressArea>
      <View>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colours.onAccent}
          trackColor={{ false: colours.input, true: colours.primary }}
          {...browserLook}
        />
      </View>
    </View>
  );
}
