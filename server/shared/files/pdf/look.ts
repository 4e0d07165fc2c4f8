/** The app's light theme, on paper. */
export const COLOURS = {
  ink: '#0F172A',
  muted: '#5B6B82',
  accent: '#1D4ED8',
  subtle: '#F1F5F9',
  tint: '#E9EFFD',
  line: '#CBD5E1',
  series: ['#3B82F6', '#22C55E', '#FB923C', '#A855F7', '#EC4899'],
} as const;

export interface TextStyle {
  size: number;
  isBold?: boolean;
  colour?: string;
  align?: 'left' | 'center' | 'right';
}

export const BODY: TextStyle = { size: 9 };
export const STRONG: TextStyle = { size: 10, isBold: true };
export const CAPTION: TextStyle = { size: 7.5, colour: COLOURS.muted };

export const lineHeightOf = ({ size }: TextStyle): number => size * 1.4;
