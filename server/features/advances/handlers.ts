import { advanceApi } from '../../../core/contracts/advances';
import { handle, type Route } from '../../shared/http/route';
import { giveAdvance } from './giveAdvance';
import { listAdvances, readAdvance } from './queries';

export const routes: Route[] = [
  handle(advanceApi.list, listAdvances),
  handle(advanceApi.read, readAdvance),
  handle(advanceApi.give, giveAdvance),
];
