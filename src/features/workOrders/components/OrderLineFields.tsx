import { useMemo, type ReactElement } from 'react';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  DetailRow,
  FieldFrame,
  MultiSelectField,
  Notice,
  Panel,
  Text,
} from '../../../shared/ui';
import { useOrderLineFields } from '../hooks/useOrderLineFields';
import type { OrderableItem } from '../hooks/useOrderableItems';
import { OrderLineField } from './OrderLineField';

/** Edits the form's `lines`, which follow the items chosen in its `itemIds`. Both start as arrays. */
export function OrderLineFields({
  items,
  isUnpriced = false,
}: {
  items: Map<string, OrderableItem>;
  isUnpriced?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useOrderLineFields(items, isUnpriced);
  const label = t('workOrders.items');
  const options = useMemo(
    () =>
      [...items.values()].map(item => ({
        value: item.id,
        label: itemTitle(item),
        hint: item.section ?? undefined,
      })),
    [items],
  );
  const turns = [
    { label: t('workOrders.previousItems'), onPress: vm.showPrevious },
    { label: t('workOrders.nextItems'), onPress: vm.showNext },
  ];
  return (
    <>
      <FieldFrame
        isLabelHidden
        label={label}
        frameRef={vm.frameRef}
        error={vm.error}
      >
        <MultiSelectField name="itemIds" label={label} options={options} />
      </FieldFrame>
      {turns.some(turn => turn.onPress) && (
        <>
          <Text variant="eyebrow">{t('workOrders.range', vm.range)}</Text>
          <ButtonRow>
            {turns.map(turn => (
              <Button
                key={turn.label}
                variant="secondary"
                label={turn.label}
                isDisabled={!turn.onPress}
                onPress={() => turn.onPress?.()}
              />
            ))}
          </ButtonRow>
        </>
      )}
      {vm.shown.map(line => (
        <OrderLineField
          key={line.name + line.item.id}
          {...line}
          isUnpriced={isUnpriced}
        />
      ))}
      {vm.showUnfinished && (
        <Notice
          tone="waiting"
          text={t('workOrders.unfinished')}
          action={{
            label: t('workOrders.showItems'),
            onPress: vm.showUnfinished,
          }}
        />
      )}
      {!isUnpriced && (
        <Panel>
          <DetailRow
            isStrong
            label={t('common.total')}
            value={formats.money(vm.total)}
          />
        </Panel>
      )}
    </>
  );
}
