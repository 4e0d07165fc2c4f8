import {
  ledgerApi,
  type LedgerEntryDetail,
} from '../../../../core/contracts/ledger';
import { leftToOffset } from '../../../../core/domain/ledger';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import { isForRole, useSlices } from '../../../shared/application/slice';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useRead,
  useWrite,
  type Write,
} from '../../../shared/infrastructure/query';

interface EntryViewModel {
  entry: Loadable<LedgerEntryDetail>;
  isOffsettable: boolean;
  offset: Write<typeof ledgerApi.offset>;
  openEntry(id: string): void;
  /** Left out where the role has no screen for the source. */
  openSource: (() => void) | undefined;
}

export function useEntry(): EntryViewModel {
  const navigator = useNavigator();
  const slices = useSlices();
  const { role, can } = useWorkspace();
  const entry = useRead(ledgerApi.entry, { id: useParams<'LedgerEntry'>().id });
  const { source, refId } = entry.data ?? {};
  const sourceScreens = slices.map(
    slice => source && slice.ledgerSources?.[source],
  );
  const screen = slices
    .flatMap(slice => slice.screens ?? [])
    .find(each => sourceScreens.includes(each.name) && isForRole(each, role));
  return {
    entry,
    isOffsettable:
      can(ledgerApi.offset) && !!entry.data && leftToOffset(entry.data).gt(0),
    offset: useWrite(ledgerApi.offset),
    openEntry: id => navigator.push('LedgerEntry', { id }),
    openSource:
      screen &&
      (() =>
        navigator.navigate({
          name: screen.name,
          params: { id: refId },
        } as never)),
  };
}
