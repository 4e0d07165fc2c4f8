import { getIn } from 'final-form';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { PHOTOS_PER_RECORD } from '../../../core/contracts/photos';
import type { PhotoSource } from '../application/ports/photos';
import { useService } from '../application/services';
import { toProblem } from '../application/toProblem';
import { useTranslation } from '../application/translation';
import { FieldFrame, Icon, Text, Touchable, useBoundField } from '../ui';
import { PHOTOS } from './photos';
import { PhotoStrip } from './PhotoStrip';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

interface Props {
  name: string;
  label?: string;
}

export function PhotoField({ name, label }: Props): ReactElement {
  const { t } = useTranslation();
  const photos = useService(PHOTOS);
  const form = useForm();
  const { value, error, change, frameRef } = useBoundField<string[]>(name);
  const [failure, setFailure] = useState<string>();
  const ids = value ?? [];
  const room = PHOTOS_PER_RECORD - ids.length;

  async function add(source: PhotoSource): Promise<void> {
    try {
      setFailure(undefined);
      const added = await photos.add(source, room);
      if (added.length > 0) {
        // The field may have changed while the photos were being scaled.
        change([...(getIn(form.getState().values, name) ?? []), ...added]);
      }
    } catch (thrown) {
      setFailure(toProblem(thrown, t).detail);
    }
  }

  return (
    <FieldFrame
      isOptional
      label={label ?? t('photos.label')}
      frameRef={frameRef}
      error={failure ?? error}
    >
      <PhotoStrip
        ids={ids}
        onRemove={removed => change(ids.filter(id => id !== removed))}
      >
        {room > 0 &&
          SOURCES.map(({ source, icon }) => (
            <Touchable
              key={source}
              className="min-h-[80px] min-w-[80px] items-center justify-center gap-1 rounded-xl border border-dashed border-input px-2 web:hover:bg-subtle"
              onPress={() => void add(source)}
            >
              <Icon icon={icon} tone="accent" />
              <Text variant="caption" tone="muted">
                {t(`photos.${source}`)}
              </Text>
            </Touchable>
          ))}
      </PhotoStrip>
    </FieldFrame>
  );
}
