import X from 'lucide-react-native/icons/x';
import {
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useTranslation } from '../../application/translation';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { useIsDesk } from '../theme/windowShape';
import { DialogOutlet } from './DialogOutlet';
import { useDialogStore } from './dialogStore';
import { Overlay } from './Overlay';
import { SheetBody } from './SheetBody';
import { SlideIn } from './SlideIn';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** Takes a phone's whole screen, and a wider dialog at a desk. */
  isLong?: boolean;
  /** The children bring their own scrolling and margins. */
  hasOwnScroll?: boolean;
}

/** Shown for as long as it is mounted: from the bottom on a phone, as a dialog at a desk. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  isLong,
  hasOwnScroll,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const id = useId();
  const store = useDialogStore();
  const isCovered = useStore(
    store,
    ({ sheetIds, questions }) =>
      questions.length > 0 || sheetIds.slice(0, -1).includes(id),
  );

  useLayoutEffect(() => {
    store.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, id] }));
    return () =>
      store.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter(other => other !== id),
      }));
  }, [store, id]);

  const isTall = isLong && !isDesk;
  const size = {
    maxWidth: isLong ? 760 : 560,
    flexGrow: isTall ? 1 : 0,
  };
  return (
    <Overlay
      label={title}
      onClose={onClose}
      isCovered={isCovered}
      className={
        isDesk
          ? 'items-center justify-center p-8'
          : 'items-center justify-end pt-3'
      }
    >
      <SlideIn distance={isDesk ? 12 : 160} style={size}>
        <View
          tabIndex={-1}
          className={`shrink ${isTall ? 'grow' : ''} overflow-hidden bg-card ${isDesk ? 'rounded-3xl border border-line pt-3' : 'rounded-t-3xl'}`}
          style={!isDesk && { paddingBottom: bottom }}
        >
          {!isDesk && (
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-input/40" />
          )}
          <View className="flex-row items-center gap-2 py-1 pl-[24px] pr-[12px]">
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              numberOfLines={2}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton
              isPlain
              icon={X}
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {hasOwnScroll ? (
            children
          ) : (
            <SheetBody isTall={isTall}>{children}</SheetBody>
          )}
          {footer ? (
            <View className="gap-3 border-t border-line px-[24px] py-[16px]">
              {footer}
            </View>
          ) : null}
        </View>
      </SlideIn>
      <DialogOutlet sheetId={id} />
    </Overlay>
  );
}
