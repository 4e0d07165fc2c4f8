import { CommonActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import {
  memo,
  startTransition,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../application/translation';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { WindowShapeContext } from '../theme/windowShape';
import { PageColumn } from './PageColumn';

interface Props {
  title: string;
  onEdit?(): void;
  children?: ReactNode;
}

export const DetailHeader = memo(
  ({ title, onEdit, children }: Props): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isSmall, textScale } = useContext(WindowShapeContext);
    // Names the browser's tab, and this page in its history.
    useEffect(
      () => startTransition(() => navigation.setOptions({ title })),
      [navigation, title],
    );

    const goBack = (): void => {
      if (navigation.canGoBack()) {
        navigation.goBack();
        return;
      }
      // A reloaded or shared address has no screen under it.
      navigation.dispatch(({ routeNames }) =>
        CommonActions.reset({
          routes: routeNames.slice(0, 1).map(name => ({ name })),
        }),
      );
    };

    return (
      <View className="border-b border-line">
        <PageColumn className="flex-row items-center gap-2 py-2">
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={goBack}
          />
          <Text
            role="heading"
            variant="heading"
            numberOfLines={isSmall || textScale > 1 ? 2 : 1}
            className="ml-1 flex-1"
          >
            {title}
          </Text>
          {children}
          {onEdit && (
            <IconButton
              icon={Pencil}
              label={t('common.edit')}
              onPress={onEdit}
            />
          )}
        </PageColumn>
      </View>
    );
  },
);
