export const EVERY_ROLE = [
  'admin',
  'engineer',
  'storekeeper',
  'supervisor',
  'contractor',
];

interface Exceptions {
  /** Dotted paths of ids that the caller makes up, and that so belong to nobody. */
  newIds?: string[];
  /** Every contractor may do this with the same input, as with reading a project. */
  isSharedByContractors?: boolean;
  /** For an operation that answers 200 and reports a refusal inside: that refusal's status. */
  innerStatus?(answer): number | undefined;
}

/**
 * One row of the table of rights. `who` is 'anyone', 'signedIn' or a list of roles, taken from
 * the product's rules and never from the contract. `makeInput` makes new records on each call.
 */
export const right = (
  operation,
  who,
  makeInput = _world => ({}),
  exceptions: Exceptions = {},
) => ({
  operation,
  who,
  makeInput,
  ...exceptions,
});
