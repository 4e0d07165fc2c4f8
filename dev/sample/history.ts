import { addProgress } from './progress';
import type { Sample } from './sample';

/** In order: each step may build on those before it. */
export const HISTORY: ((sample: Sample) => Promise<void>)[] = [addProgress];
