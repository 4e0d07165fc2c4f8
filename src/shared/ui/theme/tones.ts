import type { Colours } from './colours';

export type StatusTone = 'waiting' | 'moving' | 'done' | 'problem' | 'neutral';

export type TextTone =
  'default' | 'muted' | 'accent' | 'danger' | 'onAccent' | StatusTone;

export const STATUS_FILLS: Record<StatusTone, string> = {
  waiting: 'bg-waiting',
  moving: 'bg-moving',
  done: 'bg-done',
  problem: 'bg-problem',
  neutral: 'bg-neutral',
};

export const INKS: Record<TextTone, { role: keyof Colours; text: string }> = {
  default: { role: 'ink', text: 'text-ink' },
  muted: { role: 'muted', text: 'text-muted' },
  accent: { role: 'accent', text: 'text-accent' },
  danger: { role: 'danger', text: 'text-danger' },
  onAccent: { role: 'onAccent', text: 'text-on-accent' },
  waiting: { role: 'onWaiting', text: 'text-on-waiting' },
  moving: { role: 'onMoving', text: 'text-on-moving' },
  done: { role: 'onDone', text: 'text-on-done' },
  problem: { role: 'onProblem', text: 'text-on-problem' },
  neutral: { role: 'onNeutral', text: 'text-on-neutral' },
};
