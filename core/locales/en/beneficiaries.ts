export const beneficiaries = {
  title: 'Bank details',
  add: 'Add bank details',
  change: 'Change bank details',
  none: 'No bank details yet.',
  accountName: 'Account holder',
  accountNameHint: 'As the bank has it.',
  accountNumber: 'Account number or IBAN',
  repeatNumber: 'Type the number again',
  account: 'Account',
  bankCode: 'Bank code',
  bankCodeHint: 'IFSC, BIC, sort code or routing number.',
  changedAt: 'Last changed',
  saved: 'Bank details saved',
  changeNote:
    'Every admin is told. Payouts already confirmed keep the account that they were made for.',
  payingAccount: 'Paying account',
  addPayingAccount: 'Add paying account',
  noPayingAccount:
    'Add the account that you pay from. Most banks refuse a file without it.',
  pin: 'Payout PIN',
  pinMissing: 'Choose a payout PIN first.',
  setPin: 'Set PIN',
  resetPin: 'Forgot or locked your PIN?',
  problems: {
    notAnAccountNumber:
      'Use 4 to 34 digits or letters, as on the cheque or passbook.',
    ibanMistyped: 'This IBAN has a typing mistake. Check each character.',
    notABankCode:
      'Enter an IFSC of 11 characters, a BIC of 8 or 11, or a code of digits.',
    accountNumbersDiffer: 'The two numbers differ.',
  },
};
