import { memo, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColours } from '../theme/colours';
import { INKS } from '../theme/tones';
import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: {
    box: 'bg-primary px-5 web:hover:[filter:brightness(0.95)]',
    tone: 'onAccent',
  },
  secondary: {
    box: 'border border-input/50 bg-card px-5 web:hover:bg-subtle',
    tone: 'default',
  },
  danger: {
    box: 'bg-danger-fill px-5 web:hover:[filter:brightness(0.95)]',
    tone: 'onAccent',
  },
  plain: { box: 'px-2 web:hover:bg-tint', tone: 'accent' },
} as const;

interface Props extends Action {
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  isDisabled?: boolean;
  shouldKeepFocus?: boolean;
}

export const Button = memo(
  ({
    label,
    onPress,
    variant = 'primary',
    icon,
    isBusy,
    isDisabled,
    shouldKeepFocus,
  }: Props): ReactElement => {
    const colours = useColours();
    const { box, tone } = VARIANTS[variant];
    const height = variant === 'plain' ? 'min-h-11' : 'min-h-12';
    return (
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        disabled={isBusy || isDisabled}
        onPress={onPress}
        shouldKeepFocus={shouldKeepFocus}
        pressedLook={variant === 'primary' ? 'active:bg-primary/70' : undefined}
        className={`min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-xl py-2 ${height} ${box} ${isDisabled ? 'opacity-50' : ''}`}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colours[INKS[tone].role]} />
        ) : (
          icon && <Icon icon={icon} size={18} tone={tone} />
        )}
        <Text
          variant={variant === 'plain' ? 'label' : 'rowTitle'}
          tone={tone}
          className="shrink text-center"
        >
          {label}
        </Text>
      </Touchable>
    );
  },
);
