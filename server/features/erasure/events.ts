import type { CompanyContext } from '../../shared/context';
import { defineEvent } from '../../shared/events';

/** Told in each company that the user ever belonged to, just before the account goes. */
export const accountErased = defineEvent<
  { userId: string },
  void,
  CompanyContext
>('accountErased');

/** Whatever else could tell who the party was must go too. Its entries and balance stay. */
export const partyAnonymised = defineEvent<
  { partyId: string },
  void,
  CompanyContext
>('partyAnonymised');

/** The last member left, and every party is anonymous. Free text, photos and places must go; posted entries stay. */
export const companyClosed = defineEvent<void, void, CompanyContext>(
  'companyClosed',
);
