import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import type { Tab } from '../../shared/application/slice';
import { useTranslation } from '../../shared/application/translation';
import { useLatest } from '../../shared/application/useLatest';
import { Icon, Text, Touchable } from '../../shared/ui';
import { TAB_ICONS } from './tabs';

// Android tells only afterwards.
const KEYBOARD_EVENT = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

// iOS has no trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function useIsKeyboardUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`${KEYBOARD_EVENT}Show`, () => setIsUp(true)),
      Keyboard.addListener(`${KEYBOARD_EVENT}Hide`, () => setIsUp(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isUp;
}

interface TabButtonProps {
  tab: Tab;
  isCurrent: boolean;
  onPrepare(tab: Tab): void;
  onOpen(tab: Tab): void;
}

const TabButton = memo(
  ({ tab, isCurrent, onPrepare, onOpen }: TabButtonProps): ReactElement => {
    const { t } = useTranslation();
    const tone = isCurrent ? 'accent' : 'muted';
    return (
      <Touchable
        role={TAB_ROLE}
        aria-selected={isCurrent}
        onPressIn={() => onPrepare(tab)}
        onPress={() => onOpen(tab)}
        className="h-[60px] flex-1 items-center justify-center gap-0.5 web:select-none web:-outline-offset-2"
      >
        <Icon icon={TAB_ICONS[tab]} size={24} tone={tone} />
        <Text
          variant="tab"
          tone={tone}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {t(`common.tabs.${tab}`)}
        </Text>
      </Touchable>
    );
  },
);

export function TabBar({
  state: { routes, index, history },
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const open = useLatest((tab: Tab) =>
    navigation.navigate(tab, undefined, { merge: true }),
  );
  // A tab's first drawing starts while the finger is still down.
  const prepare = useLatest((tab: Tab) => {
    const route = routes.find(({ name }) => name === tab);
    if (!history.some(({ key }) => key === route?.key)) {
      navigation.preload(tab, route?.params);
    }
  });
  return useIsKeyboardUp() ? null : (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {routes.map(({ key, name }, at) => (
        <TabButton
          key={key}
          tab={name as Tab}
          isCurrent={at === index}
          onPrepare={prepare}
          onOpen={open}
        />
      ))}
    </View>
  );
}
