import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { INKS, type TextTone } from '../theme/tones';

// Headings are large already, so they grow less than other text does.
export const HEADING_GROWTH = 1.4;
const HEADINGS = ['hero', 'title', 'heading'];

const VARIANTS = {
  hero: 'font-heavy text-3xl web:text-[min(1.875rem,42px)] web:leading-[1.2]',
  title: 'font-heavy text-2xl web:text-[min(1.5rem,34px)] web:leading-[1.334]',
  heading: 'font-heavy text-xl web:text-[min(1.25rem,28px)] web:leading-[1.4]',
  cardTitle: 'font-strong text-lg leading-6',
  rowTitle: 'font-strong text-base',
  input: 'font-sans text-base',
  body: 'font-sans text-sm',
  label: 'font-strong text-sm',
  caption: 'font-sans text-xs',
  pill: 'font-strong text-xs',
  eyebrow: 'font-strong text-xs uppercase',
  tab: 'font-strong text-[11px] leading-[16px]',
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
      className={`${VARIANTS[variant]} ${INKS[tone].text} ${rest.numberOfLines === 1 ? 'cut-short' : ''} ${className}`}
      style={isFigure ? [styles.figure, style] : style}
      maxFontSizeMultiplier={
        HEADINGS.includes(variant) ? HEADING_GROWTH : undefined
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
