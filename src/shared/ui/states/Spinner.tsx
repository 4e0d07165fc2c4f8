import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from '../../application/translation';
import { useColours } from '../theme/colours';

export function Spinner({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <View className="grow items-center justify-center py-12">
      <ActivityIndicator
        aria-label={label ?? t('ui.loading')}
        size="large"
        color={colours.accent}
      />
    </View>
  );
}
