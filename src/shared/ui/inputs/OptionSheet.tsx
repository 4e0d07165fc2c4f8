import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '../../application/translation';
import { Sheet } from '../dialogs/Sheet';
import { EmptyState } from '../states/EmptyState';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

const SEARCH_FROM = 7;
const BATCH = 40;

export interface SelectOption<Value = string> {
  value: Value;
  label: string;
  hint?: string;
}

function matching<Value>(
  options: readonly SelectOption<Value>[],
  search: string,
): SelectOption<Value>[] {
  const words = search.toLowerCase().split(/\s+/);
  return options.filter(({ label, hint = '' }) => {
    const text = `${label} ${hint}`.toLowerCase();
    return words.every(word => text.includes(word));
  });
}

interface Props<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  role: 'radio' | 'checkbox';
  chosen: readonly Value[];
  onPick(value: Value): void;
  onClose(): void;
  footer?: ReactNode;
  /** Where the first option comes from. */
  emptyHint?: string;
}

/**
 * Draws its options a batch at a time as they are scrolled to. A FlatList won't do:
 * in a browser, one opened from inside another list stops scrolling.
 */
export function OptionSheet<Value>({
  title,
  options,
  role,
  chosen,
  onPick,
  onClose,
  footer,
  emptyHint,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [drawn, setDrawn] = useState(BATCH);
  const found = useMemo(() => matching(options, search), [options, search]);
  const hasSearch = options.length >= SEARCH_FROM || search !== '';
  return (
    <Sheet hasOwnScroll title={title} onClose={onClose} footer={footer}>
      {hasSearch && (
        <View className="px-[24px] py-2">
          <SearchField
            label={t('common.search')}
            value={search}
            onChange={text => {
              setSearch(text);
              setDrawn(BATCH);
            }}
          />
        </View>
      )}
      <ScrollView
        key={search}
        className={hasSearch ? 'h-[420px] grow-0' : 'grow-0'}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({
          nativeEvent: { contentOffset, contentSize, layoutMeasurement },
        }) => {
          if (
            drawn < found.length &&
            contentOffset.y + 3 * layoutMeasurement.height > contentSize.height
          ) {
            setDrawn(drawn + BATCH);
          }
        }}
      >
        <View
          role={role === 'radio' ? 'radiogroup' : 'group'}
          className="px-[12px] pb-4 pt-1"
        >
          {found.slice(0, drawn).map(({ value, label, hint }) => (
            <OptionRow
              key={String(value)}
              role={role}
              label={label}
              hint={hint}
              isChosen={chosen.includes(value)}
              onPress={() => onPick(value)}
            />
          ))}
        </View>
        {found.length === 0 &&
          (search ? (
            <EmptyState
              title={t('ui.noMatches')}
              hint={t('ui.noMatchesHint')}
            />
          ) : (
            <EmptyState title={t('ui.noOptions')} hint={emptyHint} />
          ))}
      </ScrollView>
    </Sheet>
  );
}
