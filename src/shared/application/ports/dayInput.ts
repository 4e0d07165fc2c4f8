import type { ComponentType } from 'react';
import type { Day } from '../../../../core/domain/calendar';

export interface DayInputProps {
  label: string;
  value: Day | null;
  /** The value as the user's locale writes it, or a prompt when there is none. */
  text: string;
  earliest?: Day;
  latest?: Day;
  onChange(day: Day | null): void;
}

/** The platform's own date picker. It fills the bordered box of a date field. */
export type DayInput = ComponentType<DayInputProps>;
