import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../theme/ThemeScope';
import { Vanishing } from './Vanishing';

interface Props {
  label: string;
  onClose(): void;
  /** Another overlay lies over this one. */
  isCovered?: boolean;
  /** Places the panel in the room that the keyboard leaves. */
  className: string;
  children: ReactNode;
}

export function Overlay({
  label,
  onClose,
  isCovered,
  className,
  children,
}: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const close = (): void => onClose();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // On a phone the overlay above is a child of this one, and the system hides what it covers.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={close}
    >
      <ThemeScope>
        <Vanishing>
          <View
            className="flex-1 bg-scrim/50"
            style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
            onAccessibilityEscape={close}
          >
            <KeyboardAvoidingView behavior="padding" className="flex-1">
              <View className={`flex-1 ${className}`}>
                {children}
                {/* It comes last, so that a browser's first focus lands on the panel. */}
                <Pressable
                  aria-hidden
                  accessible={false}
                  tabIndex={-1}
                  className="absolute inset-0 web:cursor-default"
                  onPress={close}
                />
              </View>
            </KeyboardAvoidingView>
          </View>
        </Vanishing>
      </ThemeScope>
    </Modal>
  );
}
