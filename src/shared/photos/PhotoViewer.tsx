import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from '../application/translation';
import { Button, ButtonRow, Loaded, Sheet } from '../ui';
import { usePhotoUri } from './usePhotoUri';

interface Props {
  ids: readonly string[];
  firstId: string;
  onClose(): void;
}

export function PhotoViewer({ ids, firstId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [id, setId] = useState(firstId);
  const photo = usePhotoUri(id, 'full');
  const index = ids.indexOf(id);
  const title = t('photos.position', { number: index + 1, total: ids.length });
  const step = (by: number): void =>
    setId(ids.at((index + by) % ids.length) ?? id);
  return (
    <Sheet
      isLong
      hasOwnScroll
      title={title}
      onClose={onClose}
      footer={
        ids.length > 1 && (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('photos.previous')}
              onPress={() => step(-1)}
            />
            <Button
              variant="secondary"
              label={t('photos.next')}
              onPress={() => step(1)}
            />
          </ButtonRow>
        )
      }
    >
      <View className="shrink justify-center bg-subtle p-6" style={{ height }}>
        <Loaded source={photo}>
          {uri => (
            <Image
              accessible
              aria-label={title}
              source={{ uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
        </Loaded>
      </View>
    </Sheet>
  );
}
