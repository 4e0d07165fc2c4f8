export const retention = {
  release: 'Release retention',
  submit: 'Release',
  held: 'Held on this project',
  hint: 'It is added to their balance, ready to be paid.',
  released: 'Retention released',
  problems: {
    releaseAboveHeld: 'Only {{held, money}} is held on this project.',
  },
};
