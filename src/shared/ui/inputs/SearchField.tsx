import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../application/translation';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { TextBox } from './TextBox';

interface Props {
  value: string;
  onChange(value: string): void;
  label: string;
}

export function SearchField({ value, onChange, label }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      isLabelHidden
      label={label}
      input={{
        value,
        onChangeText: onChange,
        placeholder: label,
        role: 'searchbox',
        enterKeyHint: 'search',
        autoCapitalize: 'none',
        autoComplete: 'off',
        autoCorrect: false,
      }}
      before={
        <View className="-mr-1 pl-[14px]">
          <Icon icon={Search} size={18} tone="muted" />
        </View>
      }
      after={
        value !== '' && (
          <IconButton
            isPlain
            icon={X}
            label={t('ui.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
