import type { i18n } from 'i18next';
import { serviceToken } from '../../application/services';

export const TRANSLATOR = serviceToken<i18n>('translator');
