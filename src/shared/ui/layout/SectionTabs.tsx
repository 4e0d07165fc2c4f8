import List from 'lucide-react-native/icons/list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '../basics/Icon';
import { Pill } from '../basics/Pill';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { Sheet } from '../dialogs/Sheet';
import { useDisclosure } from '../dialogs/useDisclosure';
import type { ChipsProps } from '../inputs/Chips';
import { OptionRow } from '../inputs/OptionRow';
import { useGutter } from './gutter';

/** The row's last gutter, which may lie out of sight with no tab in it. */
const END_SLACK = 24;

export function SectionTabs<Value>({
  options,
  value,
  onChange,
  label,
}: ChipsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const gutter = useGutter();
  const row = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<number, number>>({});
  const [width, setWidth] = useState(Infinity);
  const [fullWidth, setFullWidth] = useState(0);
  const menu = useDisclosure();
  const hasMore = width < fullWidth - END_SLACK;
  // Scrolling to the tab before the chosen one shows that there is more on both sides.
  const start =
    starts[options.findIndex(option => option.value === value) - 1] ?? 0;
  useEffect(() => {
    row.current?.scrollTo({ x: Math.max(0, start - END_SLACK) });
  }, [start, hasMore]);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(layout.width || width)
      }
      className="flex-row justify-center border-b border-line"
    >
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={contentWidth =>
          setFullWidth(contentWidth || fullWidth)
        }
        className="max-w-page flex-1"
      >
        <View
          role="tablist"
          aria-label={label}
          className={`flex-row gap-6 ${gutter.inset}`}
        >
          {options.map((option, index) => {
            const isChosen = option.value === value;
            return (
              <Touchable
                key={String(option.value)}
                role="tab"
                aria-selected={isChosen}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) => {
                  // In a browser a covered screen measures nothing.
                  if (layout.width > 0 && layout.x !== starts[index]) {
                    setStarts(known => ({ ...known, [index]: layout.x }));
                  }
                }}
                className={`min-h-12 min-w-11 flex-row items-center justify-center gap-1.5 border-b-2 web:-outline-offset-2 ${isChosen ? 'border-accent' : 'border-transparent'}`}
              >
                <Text variant="label" tone={isChosen ? 'accent' : 'muted'}>
                  {option.label}
                </Text>
                {!!option.count && (
                  <Pill label={String(option.count)} tone="moving" />
                )}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      {hasMore && (
        <Touchable
          aria-label={t('ui.allSections')}
          onPress={menu.open}
          className="w-[48px] items-center justify-center border-l border-line web:-outline-offset-2"
        >
          <Icon icon={List} tone="muted" />
        </Touchable>
      )}
      {menu.isOpen && (
        <Sheet title={t('ui.allSections')} onClose={menu.close}>
          <View role="radiogroup" className="-mx-[12px]">
            {options.map(option => (
              <OptionRow
                key={String(option.value)}
                role="radio"
                label={option.label}
                isChosen={option.value === value}
                onPress={() => {
                  menu.close();
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
