import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tab } from '../../shared/application/slice';
import { useTranslation } from '../../shared/application/translation';
import { useWorkspace } from '../../shared/application/workspace';
import { Icon, Logo, Text, Touchable } from '../../shared/ui';
import { TAB_ICONS, useTabs } from './tabs';

interface SideBarProps {
  currentTab: string | undefined;
  onOpen(tab: Tab): void;
}

export function SideBar({ currentTab, onOpen }: SideBarProps): ReactElement {
  const { t } = useTranslation();
  const { user, role } = useWorkspace();
  const tabs = useTabs();
  return (
    <View
      role="navigation"
      className="w-60 gap-6 border-r border-line bg-card p-4"
    >
      <View className="flex-row items-center gap-3 px-2 pt-2">
        <Logo size={36} />
        <Text variant="cardTitle">{t('common.appName')}</Text>
      </View>
      <View role="tablist" className="flex-1 gap-1">
        {tabs.map(tab => {
          const isCurrent = tab === (currentTab ?? tabs[0]);
          const tone = isCurrent ? 'accent' : 'muted';
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isCurrent}
              className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 ${isCurrent ? 'bg-tint' : ''}`}
              onPress={() => onOpen(tab)}
            >
              <Icon icon={TAB_ICONS[tab]} size={20} tone={tone} />
              <Text variant="rowTitle" tone={tone}>
                {t(`common.tabs.${tab}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View className="gap-0.5 border-t border-line px-2 pt-4">
        <Text variant="label" numberOfLines={2}>
          {user.company?.name}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={2}
        >{`${user.name} · ${t(`common.roles.${role}`)}`}</Text>
      </View>
    </View>
  );
}
