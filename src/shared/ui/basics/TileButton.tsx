import type { ReactElement } from 'react';
import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Required<Action> {
  isMain?: boolean;
}

/** One of many actions in a row that wraps: three abreast on a phone, all in line at a desk. */
export function TileButton({
  icon,
  label,
  onPress,
  isMain,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`min-h-12 grow basis-[5.5rem] items-center justify-center gap-1 rounded-xl border px-1 py-2.5 lg:grow-0 lg:basis-auto lg:flex-row lg:gap-2 lg:px-4 ${isMain ? 'border-primary bg-primary web:hover:[filter:brightness(0.95)]' : 'border-input/50 bg-card web:hover:bg-subtle'}`}
    >
      <Icon icon={icon} tone={isMain ? 'onAccent' : 'accent'} />
      <Text
        variant="pill"
        tone={isMain ? 'onAccent' : 'default'}
        className="text-center lg:text-sm"
      >
        {label}
      </Text>
    </Touchable>
  );
}
