import List from 'lucide-react-native/icons/list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '../../application/translation';
import { useLatest } from '../../application/useLatest';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { Sheet } from '../dialogs/Sheet';
import { useDisclosure } from '../dialogs/useDisclosure';
import type { ChipsProps } from '../inputs/Chips';
import { OptionRow } from '../inputs/OptionRow';
import { useIsDesk } from '../theme/windowShape';
import { BelowTheFold } from './BelowTheFold';
import { useGutter } from './gutter';
import { SectionTab } from './SectionTab';

/** The row's last gutter, which may lie out of sight with no tab in it. */
const END_SLACK = 24;
const MENU_WIDTH = 48;
const TABS_IN_SIGHT = 5;

export function SectionTabs<Value>({
  options,
  value,
  onChange,
  label,
}: ChipsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const gutter = useGutter();
  const isDesk = useIsDesk();
  const row = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<number, number>>({});
  const [width, setWidth] = useState(Infinity);
  const [fullWidth, setFullWidth] = useState(0);
  const menu = useDisclosure();
  const hasMore = width < fullWidth - END_SLACK;
  const chosen = options.findIndex(option => option.value === value);
  // Scrolling to the tab before the chosen one shows that there is more on both sides.
  const start = starts[Math.max(0, chosen - 1)];
  const end = chosen === options.length - 1 ? fullWidth : starts[chosen + 1];
  // Where both don't fit, the chosen one stays whole.
  const least = Math.max(0, (end ?? 0) + MENU_WIDTH - width);
  useEffect(() => {
    if (start !== undefined && hasMore) {
      row.current?.scrollTo({ x: Math.max(least, start - END_SLACK) });
    }
  }, [start, least, hasMore]);
  const choose = useLatest((index: number) => onChange(options[index]!.value));
  const place = useCallback(
    (index: number, x: number) =>
      setStarts(known =>
        known[index] === x ? known : { ...known, [index]: x },
      ),
    [],
  );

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
          <BelowTheFold after={isDesk ? options.length : TABS_IN_SIGHT}>
            {options.map((option, index) => (
              <SectionTab
                key={String(option.value)}
                index={index}
                label={option.label}
                count={option.count}
                isChosen={index === chosen}
                onChoose={choose}
                onPlaced={place}
              />
            ))}
          </BelowTheFold>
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
