import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useColours } from '../theme/colours';
import { INKS, type TextTone } from '../theme/tones';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: TextTone;
}

export const Icon = memo(
  ({ icon: Glyph, size = 20, tone = 'default' }: Props): ReactElement => {
    const colours = useColours();
    return <Glyph aria-hidden size={size} color={colours[INKS[tone].role]} />;
  },
);
