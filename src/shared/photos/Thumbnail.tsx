import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../ui';
import { usePhotoUri } from './usePhotoUri';

export function Thumbnail({ id }: { id: string }): ReactElement {
  const { data: uri, problem } = usePhotoUri(id, 'thumbnail');
  return (
    <View
      aria-hidden
      className="h-[80px] w-[80px] items-center justify-center overflow-hidden rounded-xl bg-subtle"
    >
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        problem && <Icon icon={ImageOff} tone="muted" />
      )}
    </View>
  );
}
