import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../application/translation';
import { Button } from '../basics/Button';
import { useDisclosure } from '../dialogs/useDisclosure';
import type { FieldLabels } from './FieldFrame';
import { OptionSheet, type SelectOption } from './OptionSheet';
import { SelectBox } from './SelectBox';

export interface SelectChoices<Value> {
  options: readonly SelectOption<Value>[];
  /** What an empty select says, such as "All projects". */
  placeholder?: string;
  emptyHint?: string;
  /** Draws the sheet that makes a new option, which is then chosen. */
  renderAddNew?(sheet: {
    onAdded(value: Value): void;
    onClose(): void;
  }): ReactNode;
}

interface Props<Value> extends FieldLabels, SelectChoices<Value> {
  value: Value | null;
  /** Gets null only when the select is optional. */
  onChange(value: Value | null): void;
}

export function Select<Value>({
  options,
  value,
  onChange,
  renderAddNew,
  emptyHint,
  ...box
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const list = useDisclosure();
  const adding = useDisclosure();
  const pick = (picked: Value | null): void => {
    adding.close();
    list.close();
    onChange(picked);
  };
  const none = { value: null, label: box.placeholder ?? t('ui.none') };
  return (
    <View>
      <SelectBox
        {...box}
        text={options.find(option => option.value === value)?.label}
        isOpen={list.isOpen}
        onOpen={list.open}
      />
      {list.isOpen && (
        <OptionSheet<Value | null>
          emptyHint={emptyHint}
          role="radio"
          title={box.label}
          options={
            box.isOptional && options.length > 0 ? [none, ...options] : options
          }
          chosen={[value]}
          onPick={pick}
          onClose={list.close}
          footer={
            renderAddNew && (
              <View>
                <Button
                  variant="secondary"
                  icon={Plus}
                  label={t('ui.addNew')}
                  onPress={adding.open}
                />
                {adding.isOpen &&
                  renderAddNew({ onAdded: pick, onClose: adding.close })}
              </View>
            )
          }
        />
      )}
    </View>
  );
}
