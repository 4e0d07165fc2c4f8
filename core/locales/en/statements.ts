export const statements = {
  fileName: 'Statement',
  title: 'Signed statement',
  open: 'Statement',
  about:
    'A file with every entry of this ledger, on all projects, signed with the company’s key. Keep each one: with a later statement, it proves whether anything was changed or removed.',
  download: 'Download statement',
  check: 'Check a statement',
  fingerprint: 'Key fingerprint',
  ownFingerprintHint:
    'Every statement from this company carries this fingerprint. Note it down, or put it in the contract.',
  fingerprintHint:
    'Anyone can sign a file with a key of their own. It is the company’s statement only if this is the fingerprint that the company gave you.',
  emptyTitle: 'Is your statement sound?',
  emptyHint:
    'Choose a statement file to check its signature, its entries and its balance. You need no account, and the file never leaves this device.',
  choose: 'Choose a statement',
  chooseAnother: 'Check another',
  compare: 'Compare with an older one',
  sound: 'This statement passes every check.',
  unsound:
    'This statement fails a check. Keep the file, and ask the company to explain.',
  companyOwes: 'The company owes',
  partyOwes: 'Owed to the company',
  company: 'Company',
  issued: 'Issued',
  olderIssued: 'Compared with one issued',
  noEntriesHint:
    'Nothing had been posted for this party when the statement was issued.',
  showOlder: 'Show older entries',
  checksTitle: 'Checks',
  passed: 'Passed',
  failed: 'Failed',
  more: 'and {{count}} more',
  checks: {
    signature: {
      title: 'Signature',
      passed: 'Nothing in the file has changed since it was signed.',
      failed: 'The file was changed after it was signed.',
    },
    hashes: {
      title: 'Entries',
      passed: 'Every entry matches its hash.',
      failed:
        'These entries don’t match their hashes or their place in the chain.',
    },
    seal: {
      title: 'Seal',
      passed: 'The same key sealed the end of the company’s chain.',
      failed:
        'The seal on the company’s chain is false, or doesn’t cover every entry.',
    },
    balance: {
      title: 'Balance',
      passed: 'The entries add up to the balance.',
      failed: 'The entries don’t add up to the stated figures.',
    },
    olderStatement: {
      title: 'Older statement',
      passed: 'It passes the same checks.',
      failed: 'It fails a check of its own. Check it by itself to see which.',
    },
    sameKey: {
      title: 'Same key',
      passed: 'One key signed both statements.',
      failed: 'The two statements were signed with different keys.',
    },
    history: {
      title: 'History',
      passed: 'Nothing in the older statement has changed or gone.',
      failed:
        'Since the older statement, the ledger’s past was changed or rolled back.',
    },
  },
  problems: {
    notAStatement:
      'That file is not a Plinthbook statement. Choose the .json file that you downloaded from the ledger.',
    statementsUnrelated:
      'Those statements are for different parties or companies, so they can’t be compared.',
    statementTooLong:
      'A statement holds at most 50,000 entries, and this party has more.',
  },
};
