import type { ReactElement } from 'react';
import type { DayInputProps } from '../../src/shared/application/ports/dayInput';
import { FONTS, useColours, useIsDark } from '../../src/shared/ui';

export function DayInput({
  label,
  value,
  earliest,
  latest,
  onChange,
}: DayInputProps): ReactElement {
  const look = {
    color: useColours().ink,
    fontFamily: FONTS.regular.fontFamily,
    colorScheme: useIsDark() ? 'dark' : 'light',
  };
  return (
    <input
      type="date"
      aria-label={label}
      className="min-h-[46px] w-full min-w-0 flex-1 rounded-xl bg-transparent px-3.5 text-base"
      style={look}
      value={value ?? ''}
      min={earliest}
      max={latest ?? '2199-12-31'}
      onChange={event => onChange(event.target.value || null)}
    />
  );
}
