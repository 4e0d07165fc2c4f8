import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { VariationLine } from '../../../../core/contracts/changeOrders';
import { lineAmount, totalOf } from '../../../../core/domain/money';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  Button,
  DecimalField,
  DetailRow,
  Panel,
  useFieldList,
  useFieldValue,
} from '../../../shared/ui';
import { BoqItemField } from '../../boq';
import { BLANK_LINE } from '../hooks/useChangeSheet';
import { useChangeWords } from '../hooks/useChangeWords';
import { useVariationLine } from '../hooks/useVariationLine';

function LineFields({
  name,
  onRemove,
}: {
  name: string;
  onRemove?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { currency } = useWorkspace();
  const { ordered, isNewToOrder, unit } = useVariationLine(name);
  const onOrder =
    ordered &&
    t('changeOrders.onOrder', {
      qty: formats.quantity(ordered.qty, ordered.unit),
      rate: formats.rate(ordered.rate),
    });
  return (
    <View className="gap-3 rounded-xl border border-line p-[16px]">
      <BoqItemField name={`${name}.boqItemId`} />
      <DecimalField
        name={`${name}.qty`}
        label={t('changeOrders.qtyChange')}
        hint={`${onOrder ?? ''} ${t('changeOrders.omissionHint')}`.trim()}
        unit={unit}
        isSigned
      />
      {isNewToOrder && (
        <DecimalField
          name={`${name}.rate`}
          label={t('common.rate')}
          hint={t('changeOrders.newToOrder')}
          unit={currency}
        />
      )}
      {onRemove && (
        <Button variant="plain" label={t('common.remove')} onPress={onRemove} />
      )}
    </View>
  );
}

export function VariationFields(): ReactElement {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const { money } = useChangeWords();
  const { names, add, remove } = useFieldList('lines');
  const amounts = useFieldValue<Partial<VariationLine>[]>('lines').map(
    ({ qty, rate }) => lineAmount(qty ?? '0', rate ?? '0', currency),
  );
  return (
    <>
      {names.map((name, place) => (
        <LineFields
          key={name}
          name={name}
          onRemove={names.length > 1 ? () => remove(place) : undefined}
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('changeOrders.addLine')}
        onPress={() => add(BLANK_LINE)}
      />
      <Panel>
        <DetailRow
          isStrong
          label={t('changeOrders.cost')}
          value={money(totalOf(amounts, currency))}
        />
      </Panel>
    </>
  );
}
