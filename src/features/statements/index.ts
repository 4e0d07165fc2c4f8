import { onDemand, type AppSlice } from '../../shared/application/slice';

export { usePickStatement } from './hooks/usePickStatement';

declare module '../../shared/application/slice' {
  interface Routes {
    CheckStatement: undefined;
  }
}

export const statementsSlice: AppSlice = {
  screens: [
    {
      name: 'CheckStatement',
      path: 'check',
      when: 'always',
      component: onDemand(() => import('./screens/CheckScreen'), 'CheckScreen'),
    },
  ],
  panels: {
    partyLedger: [
      {
        component: onDemand(
          () => import('./components/StatementButton'),
          'StatementButton',
        ),
      },
    ],
  },
};
