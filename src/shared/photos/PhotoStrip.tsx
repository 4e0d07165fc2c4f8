import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../application/translation';
import { Icon, Touchable, useDisclosure } from '../ui';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

interface Props {
  ids: readonly string[];
  onRemove?(id: string): void;
  /** Tiles that follow the photos. */
  children?: ReactNode;
}

/** Thumbnails that open full screen. */
export function PhotoStrip({
  ids,
  onRemove,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const viewer = useDisclosure<string>();
  if (ids.length === 0 && !children) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {ids.map((id, index) => (
        <View key={id}>
          <Touchable
            aria-label={t('photos.position', {
              number: index + 1,
              total: ids.length,
            })}
            className="rounded-xl"
            onPress={() => viewer.open(id)}
          >
            <Thumbnail id={id} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('photos.remove', { number: index + 1 })}
              className="absolute -right-1.5 -top-1.5 h-[44px] w-[44px] items-end rounded-xl p-2"
              onPress={() => onRemove(id)}
            >
              <View className="rounded-full border border-line bg-card p-1">
                <Icon icon={X} size={14} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {children}
      {viewer.value && (
        <PhotoViewer ids={ids} firstId={viewer.value} onClose={viewer.close} />
      )}
    </View>
  );
}
