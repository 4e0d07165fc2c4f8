/** One party on one project: what a stored balance belongs to. */
export interface Account {
  partyId: string;
  projectId: string;
}

export const accountKey = ({ partyId, projectId }: Account): string =>
  partyId + projectId;

export function groupByAccount<Item extends Account>(
  all: readonly Item[],
): Map<string, { account: Account; items: Item[] }> {
  const groups = new Map<string, { account: Account; items: Item[] }>();
  for (const item of all) {
    const { partyId, projectId } = item;
    const group = groups.get(accountKey(item)) ?? {
      account: { partyId, projectId },
      items: [],
    };
    group.items.push(item);
    groups.set(accountKey(item), group);
  }
  return groups;
}
