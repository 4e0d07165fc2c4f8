import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../application/translation';
import { Text } from '../basics/Text';
import { useTextScale } from '../theme/windowShape';

export interface FieldLabels {
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** Shown opposite the label, in place of "Optional". */
  aside?: string;
  error?: string;
  /** Leaves the label to screen readers, where the row around the input already says what it is. */
  isLabelHidden?: boolean;
  frameRef?: Ref<View>;
}

/** The classes of an input's bordered box. */
export function inputBox(
  error: string | undefined,
  hasFocus?: boolean,
): string {
  const calm = hasFocus
    ? 'border-focus'
    : 'border-input web:focus-within:border-focus';
  return `min-h-12 flex-row items-center rounded-xl border bg-card web:outline-1 web:focus-within:outline ${error ? 'border-danger web:outline-danger' : `${calm} web:outline-focus`}`;
}

interface Props extends FieldLabels {
  noteId?: string;
  children: ReactNode;
}

/** A label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  aside,
  error,
  isLabelHidden,
  frameRef,
  noteId,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const textScale = useTextScale();
  return (
    <View ref={frameRef} tabIndex={-1} className="gap-1.5">
      {!isLabelHidden && (
        <View className="flex-row items-baseline justify-between gap-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {(isOptional || !!aside) && (
            <Text
              variant="caption"
              tone="muted"
              numberOfLines={1}
              className={`flex-1 text-right ${textScale > 1 ? 'min-w-14' : ''}`}
            >
              {aside ?? t('ui.optional')}
            </Text>
          )}
        </View>
      )}
      {children}
      {error ? (
        <Text id={noteId} role="alert" aria-live="polite" tone="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text id={noteId} variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
