import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { Button, Panel, useFieldList } from '../../../shared/ui';
import { MaterialField } from './MaterialField';
import { MaterialQtyField } from './MaterialQtyField';

/** A form's `lines`, each with a material and a quantity. */
export function MaterialLines({
  qtyName,
  qtyLabel,
}: {
  qtyName: string;
  qtyLabel: string;
}): ReactElement {
  const { t } = useTranslation();
  const { names, add, remove } = useFieldList('lines');
  return (
    <>
      {names.map((line, index) => (
        <Panel key={line}>
          <MaterialField name={`${line}.materialId`} />
          <MaterialQtyField
            name={`${line}.${qtyName}`}
            materialField={`${line}.materialId`}
            label={qtyLabel}
          />
          {names.length > 1 && (
            <Button
              variant="plain"
              label={t('stock.removeLine')}
              onPress={() => remove(index)}
            />
          )}
        </Panel>
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('stock.addLine')}
        onPress={() => add({ materialId: null })}
      />
    </>
  );
}
