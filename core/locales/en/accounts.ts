export const accounts = {
  tagline: 'Site control, from tender to close-out',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  yourName: 'Your name',
  signIn: 'Sign in',
  signUp: 'Create account',
  signOut: 'Sign out',
  toSignUp: 'New here? Create an account',
  toSignIn: 'I already have an account',
  welcome: 'Set up your company',
  companyName: 'Company name',
  currency: 'Currency',
  currencyHint: 'It locks when you create your first project.',
  createCompany: 'Create company',
  anonymous: 'Anonymous {{reference}}',
  codeMail: {
    subject: 'Your Plinthbook code',
    text: 'Your Plinthbook code is:\n\n{{code}}\n\nIt works once, for {{minutes}} minutes. Never tell it to anyone. If you didn’t ask for it, ignore this message.',
  },
  problems: {
    notAnEmail: 'Enter an e-mail address, such as name@firm.com.',
    emailTaken:
      'This address already has an account. Sign in instead: a code works even if you never set a password.',
    wrongCredentials: 'That address and password don’t match.',
    proofMissing: 'Enter a password, or use a code.',
    wrongPassword: 'That isn’t your password.',
    wrongCode:
      'That code is wrong or has run out. Check it, or ask for a new one.',
    noAccount: 'This address has no account yet. Add your name to create one.',
    tooOften: 'Too many tries. Try again in {{minutes}} min.',
    notSixDigits: 'Enter six digits.',
    pinNotSet: 'Set your payout PIN in Settings first.',
    wrongPin: 'Wrong PIN. Tries left: {{triesLeft}}.',
    pinLocked:
      'Your PIN is locked after five wrong tries. Set a new one in Settings.',
    wrongDeviceSecret: 'This device can’t confirm for you. Enter your PIN.',
    handOverFirst:
      'You are the only admin of {{company}}. Make another member an admin first.',
    answerErased: 'This was already done. Reload to see the result.',
  },
};
