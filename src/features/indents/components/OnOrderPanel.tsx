import type { ReactElement } from 'react';
import type { Material } from '../../../../core/contracts/materials';
import { sum } from '../../../../core/domain/decimal';
import { stillDue } from '../../../../core/domain/indents';
import { isLowStock } from '../../../../core/domain/stock';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Notice, RowCard } from '../../../shared/ui';
import { useIndents } from '../hooks/useIndents';
import { useReorder } from '../hooks/useReorder';

export function OnOrderPanel({
  material,
}: {
  material: Material;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useIndents(material.id);
  const { onPress } = useReorder(material.id);
  const underWay = vm.indents.data;
  if (underWay?.length === 0 && isLowStock(material)) {
    return (
      <Notice
        tone="waiting"
        text={t('indents.nothingOnOrder')}
        action={{ label: t('indents.reorder'), onPress }}
      />
    );
  }
  return (
    <>
      {underWay?.map(indent => {
        const due = sum(
          indent.lines
            .filter(line => line.materialId === material.id)
            .map(stillDue),
        );
        return (
          <RowCard
            key={indent.id}
            title={vm.titleOf(indent)}
            subtitle={vm.dueOf(indent)?.text}
            amount={formats.quantity(due.toFixed(), material.unit)}
            pill={vm.pillOf(indent)}
            onPress={() => vm.open(indent)}
          />
        );
      })}
    </>
  );
}
