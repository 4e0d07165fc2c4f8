import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { Panel, Text } from '../../../shared/ui';

export function Fingerprint({
  value,
  hint,
}: {
  value: string;
  hint: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <Text variant="eyebrow">{t('statements.fingerprint')}</Text>
      <Text variant="rowTitle" isFigure selectable>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {hint}
      </Text>
    </Panel>
  );
}
