import { progressApi, progressKind } from '../../../core/contracts/progress';
import { handleQueued } from '../../shared/http/queuedRoute';
import { handle, type Route } from '../../shared/http/route';
import { correctProgress } from './correctProgress';
import { logProgress } from './logProgress';
import {
  listProgress,
  readProgressEntries,
  readProgressEntry,
} from './queries';

export const routes: Route[] = [
  handle(progressApi.list, listProgress),
  handle(progressApi.read, (context, { id }) => readProgressEntry(context, id)),
  handleQueued(progressKind, { apply: logProgress, read: readProgressEntries }),
  handle(progressApi.correct, correctProgress),
];
