import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decimal } from '../../../../core/domain/decimal';
import { DecimalBox, type DecimalLook } from './DecimalBox';
import type { FieldLabels } from './FieldFrame';
import { Unreadable, type TypedDecimal } from './typedDecimal';

interface Props extends FieldLabels, DecimalLook {
  value: Decimal | null;
  /** Text that is no number gives null, as an empty box does; `isUnreadable` tells them apart. */
  onChange(value: Decimal | null, isUnreadable: boolean): void;
  onBlur?(): void;
}

export function DecimalInput({
  value,
  onChange,
  onBlur,
  error,
  ...rest
}: Props): ReactElement {
  const { t } = useTranslation();
  const [unreadable, setUnreadable] = useState<Unreadable | null>(null);
  const change = (typed: TypedDecimal): void => {
    const isUnreadable = typed instanceof Unreadable;
    setUnreadable(isUnreadable ? typed : null);
    onChange(isUnreadable ? null : typed, isUnreadable);
  };
  return (
    <DecimalBox
      {...rest}
      value={value ?? unreadable}
      onChange={change}
      input={{ onBlur }}
      error={value === null && unreadable ? t('problems.notANumber') : error}
    />
  );
}
