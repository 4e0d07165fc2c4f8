import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { INKS, type TextTone } from '../theme/tones';

const VARIANTS = {
  hero: 'font-heavy text-3xl',
  title: 'font-heavy text-2xl',
  heading: 'font-heavy text-xl',
  cardTitle: 'font-strong text-lg leading-6',
  rowTitle: 'font-strong text-base',
  input: 'font-sans text-base',
  body: 'font-sans text-sm',
  label: 'font-strong text-sm',
  caption: 'font-sans text-xs',
  pill: 'font-strong text-xs',
  eyebrow: 'font-strong text-xs uppercase',
};

export type TextVariant = keyof typeof VARIANTS;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Digits of one width, so that amounts line up. */
  isFigure?: boolean;
}

export function Text({
  variant = 'body',
  tone = variant === 'eyebrow' ? 'muted' : 'default',
  isFigure,
  className = '',
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${INKS[tone].text} ${className}`}
      style={[isFigure && styles.figure, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
