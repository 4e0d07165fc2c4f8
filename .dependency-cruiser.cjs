const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const DEVICE_MODULES =
  'node_modules/(@dr.pogodin|@react-native-(community|documents)|react-native-(device-info|get-location|image-picker|keychain|notify-kit|permissions|share))/';

module.exports = {
  forbidden: [
    forbid(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid('nothing-shipped-imports-dev-or-test', {}, { path: '^(dev|test)/' }),
    forbid(
      'core-stands-alone',
      { path: '^core/' },
      { path: '^(src|web|server)/|node_modules/react' },
    ),
    forbid(
      'only-the-server-uses-node',
      { pathNot: '^server/|vite.config' },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'app-never-imports-server',
      { path: '^(src|web)/' },
      { path: '^server/' },
    ),
    forbid(
      'server-never-imports-app',
      { path: '^server/' },
      { path: '^(src|web)/' },
    ),
    forbid(
      'shared-imports-no-slice',
      { path: '^(src|server)/shared/' },
      { path: '^(src|server)/(features|app|native)/' },
    ),
    forbid(
      'slices-import-no-shell',
      { path: '^(src|server)/features/' },
      { path: '^(src|server)/(app|native)/|^web/' },
    ),
    forbid(
      'slices-meet-at-their-index',
      { path: '^(src|server)/features/([^/]+)/' },
      {
        path: '^$1/features/',
        pathNot: ['^$1/features/$2/', '^$1/features/[^/]+/index.ts$'],
      },
    ),
    forbid(
      'screens-only-draw',
      { path: '^src/(features/[^/]+/(screens|components)|shared/ui)/' },
      { path: '^src/shared/infrastructure/|node_modules/@tanstack/' },
    ),
    forbid(
      'device-modules-stay-in-native',
      { pathNot: '^src/native/' },
      { path: DEVICE_MODULES },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
