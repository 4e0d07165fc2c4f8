/** One party on one project: what a stored balance belongs to. */
export type Account = {
  partyId: string;
  projectId: string;
};

export const accountKey = ({ partyId, projectId }: Account): string =>
  partyId + projectId;
