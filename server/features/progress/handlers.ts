import { progressApi } from '../../../core/contracts/progress';
import { handle, type Route } from '../../shared/http/route';
import { correctProgress } from './correctProgress';
import { logProgress } from './logProgress';
import { listProgress, readProgressEntry } from './queries';

export const routes: Route[] = [
  handle(progressApi.list, listProgress),
  handle(progressApi.read, (context, { id }) => readProgressEntry(context, id)),
  handle(progressApi.log, logProgress),
  handle(progressApi.correct, correctProgress),
];
