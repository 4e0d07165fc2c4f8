import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { OptionSheet } from '../../../shared/ui';
import { useBoqOptions } from '../hooks/useBoqOptions';

export function BoqItemPicker(props: {
  onPick(id: string): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionSheet
      {...props}
      role="radio"
      title={t('boq.item')}
      emptyHint={t('boq.noneToPick')}
      options={useBoqOptions()}
      chosen={[]}
    />
  );
}
