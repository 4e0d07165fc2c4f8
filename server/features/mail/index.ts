import type { ServerSlice } from '../../shared/slice';
import { dropStaleLetters, sendLetter } from './jobs';

export { dropMailTo, queueMail, queueMailToAddress } from './queueMail';

export const mailSlice: ServerSlice = {
  routes: [],
  jobs: [sendLetter, dropStaleLetters],
};
