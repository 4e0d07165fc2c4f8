import type { ReactElement } from 'react';
import { useTranslation } from '../../application/translation';
import { Pill, type PillProps } from './Pill';

export const usePendingPill = (): PillProps => ({
  label: useTranslation().t('sync.pending'),
  tone: 'waiting',
});

export const PendingPill = (): ReactElement => <Pill {...usePendingPill()} />;
