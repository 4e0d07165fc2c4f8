import { useState, type ReactElement } from 'react';
import {
  MOVEMENT_KINDS,
  type MovementKind,
} from '../../../../core/domain/stock';
import { useTranslation } from '../../../shared/application/translation';
import { Chips, QuickActions } from '../../../shared/ui';
import { MovementList } from '../components/MovementList';
import { MovementSheet } from '../components/MovementSheet';
import { useRecording } from '../hooks/useRecording';

export function MovementsScreen(): ReactElement {
  const { t } = useTranslation();
  const recording = useRecording();
  const [kind, setKind] = useState<MovementKind>();
  return (
    <>
      <MovementList
        filter={{ kind }}
        firstAction={recording.menu[0]}
        header={
          <Chips
            label={t('stock.kind')}
            options={[
              { value: undefined, label: t('common.all') },
              ...MOVEMENT_KINDS.map(value => ({
                value,
                label: t(`stock.kinds.${value}`),
              })),
            ]}
            value={kind}
            onChange={setKind}
          />
        }
      />
      <QuickActions actions={recording.menu} />
      {recording.sheet && <MovementSheet {...recording.sheet} />}
    </>
  );
}
