import { useState, type ReactElement } from 'react';
import { Awaiting } from '../../../shared/application/awaiting';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { Chips, PageColumn, Spinner } from '../../../shared/ui';
import { AdvanceList } from '../../advances';
import { DebitNoteList } from '../../debitNotes';
import { OpeningList } from '../../openingBalances';

const LISTS = {
  debitNotes: DebitNoteList,
  advances: AdvanceList,
  openingBalances: OpeningList,
};
type ListName = keyof typeof LISTS;

export function AdjustmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const [chosen, choose] = useState<ListName>('debitNotes');
  const names = (Object.keys(LISTS) as ListName[]).filter(
    name => name !== 'advances' || role === 'admin',
  );
  const List = LISTS[chosen];
  return (
    <>
      <PageColumn className="pt-4">
        <Chips
          label={t('ledger.adjustments')}
          value={chosen}
          onChange={choose}
          options={names.map(name => ({
            value: name,
            label: t(`${name}.title`),
          }))}
        />
      </PageColumn>
      <Awaiting fallback={<Spinner />}>
        <List />
      </Awaiting>
    </>
  );
}
