import { addFieldNotes } from './fieldNotes';
import { addProgress } from './progress';
import type { Sample } from './sample';
import { addWorkforce } from './workforce';

/** In order: each step may build on those before it. */
export const HISTORY: ((sample: Sample) => Promise<void>)[] = [
  addProgress,
  addFieldNotes,
  addWorkforce,
];
