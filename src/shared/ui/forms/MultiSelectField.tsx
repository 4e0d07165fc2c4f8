import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../application/translation';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';
import { useDisclosure } from '../dialogs/useDisclosure';
import { OptionSheet, type SelectOption } from '../inputs/OptionSheet';
import { SelectBox } from '../inputs/SelectBox';
import { useBoundField, type FieldProps } from './useBoundField';

interface Props<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  placeholder?: string;
}

const NAMED = 2;

export function MultiSelectField<Value = string>({
  name,
  options,
  ...box
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const { value, error, change, frameRef } = useBoundField<Value[]>(name);
  const list = useDisclosure();
  const chosen = value ?? [];
  const text =
    chosen.length > NAMED
      ? t('ui.chosen', { number: chosen.length })
      : options
          .filter(option => chosen.includes(option.value))
          .map(option => option.label)
          .join(', ');
  const hasAll = chosen.length >= options.length;
  return (
    <View>
      <SelectBox
        {...box}
        frameRef={frameRef}
        error={error}
        text={text}
        isOpen={list.isOpen}
        onOpen={list.open}
      />
      {list.isOpen && (
        <OptionSheet
          role="checkbox"
          title={box.label}
          options={options}
          chosen={chosen}
          onClose={list.close}
          onPick={picked =>
            change(
              chosen.includes(picked)
                ? chosen.filter(other => other !== picked)
                : [...chosen, picked],
            )
          }
          footer={
            <ButtonRow>
              <Button
                variant="secondary"
                label={t(hasAll ? 'ui.clear' : 'ui.chooseAll')}
                onPress={() =>
                  change(hasAll ? [] : options.map(option => option.value))
                }
              />
              <Button label={t('common.done')} onPress={list.close} />
            </ButtonRow>
          }
        />
      )}
    </View>
  );
}
