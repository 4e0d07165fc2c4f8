import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../application/translation';
import type { Action } from '../basics/action';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { MenuRow } from '../cards/MenuRow';
import { Sheet } from '../dialogs/Sheet';
import { useDisclosure } from '../dialogs/useDisclosure';

export function QuickActions({
  actions,
}: {
  actions: readonly Action[];
}): ReactElement | null {
  const { t } = useTranslation();
  const menu = useDisclosure();
  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={t('common.quickActions')}
        onPress={menu.open}
        className="absolute bottom-[20px] right-[20px] h-[64px] w-[64px] items-center justify-center rounded-full bg-primary shadow-lg"
      >
        <Icon icon={Plus} size={28} tone="onAccent" />
      </Touchable>
      {menu.isOpen && (
        <Sheet title={t('common.quickActions')} onClose={menu.close}>
          <View className="gap-3">
            {actions.map(({ label, icon = Plus, onPress }) => (
              <MenuRow
                key={label}
                icon={icon}
                label={label}
                onPress={() => {
                  menu.close();
                  onPress();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
