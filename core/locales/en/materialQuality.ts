export const materialQuality = {
  deliveries: 'Deliveries used',
  noDeliveries:
    'Issue material to this item to see which deliveries went into it.',
  deliveryCount_one: '{{count}} delivery',
  deliveryCount_other: '{{count}} deliveries',
  ofGradeB: '{{qty}} grade B',
  whereItWent: 'Where it went',
  stillInStore: 'Still in the store',
  checks: 'Quality checks',
  noChecks: 'Check this item once it is installed, and again at handover.',
  record: 'Record check',
  stage: 'Stage',
  stages: {
    installation: 'Installation',
    handover: 'Handover',
  },
  outcome: 'Result',
  outcomes: {
    passed: 'Passed',
    failed: 'Failed',
  },
  fault: 'What is wrong',
  faultHint: 'A quality note is opened with this text.',
  noteOpened: 'A quality note was opened',
  failedNote: {
    installation: 'Failed the installation check on {{item}}',
    handover: 'Failed the handover check on {{item}}',
  },
  problems: {
    faultNotDescribed: 'Say what is wrong.',
    installationNotPassed:
      'The item must pass its installation check before it can pass handover.',
  },
};
