const DEV_OR_TEST_DIRECTORY = '(^|/)(dev|test)/';
const NODE_MODULES = '(^|/)node_modules/';
const PORTS_DIRECTORY = '^apps/[^/]+/src/ports/';

const rules = [
  {
    name: 'no-cycle',
    comment: 'Modules form no import cycle.',
    from: {},
    to: { circular: true },
  },
  {
    name: 'no-unresolvable',
    comment: 'Every import resolves without a bundler alias.',
    from: {},
    to: { couldNotResolve: true },
  },
  {
    name: 'no-app-in-package',
    comment: 'Packages import no app.',
    from: { path: '^packages/' },
    to: { path: '^apps/' },
  },
  {
    name: 'no-other-app',
    comment: 'Apps share code through packages.',
    from: { path: '^apps/([^/]+)/', pathNot: '^apps/patient-web/' },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  {
    name: 'no-other-app-in-patient-web',
    comment: 'patient-web imports no app but patient.',
    from: { path: '^apps/patient-web/' },
    to: { path: '^apps/', pathNot: '^apps/(patient|patient-web)/' },
  },
  {
    name: 'no-dev-or-test-in-production',
    comment: 'Production code works with every dev/ and test/ directory deleted.',
    from: { path: '^(apps|packages)/', pathNot: DEV_OR_TEST_DIRECTORY },
    to: { path: DEV_OR_TEST_DIRECTORY, pathNot: NODE_MODULES },
  },
  {
    name: 'no-value-import-in-port',
    comment: 'ports/ holds interfaces only, so it imports only types.',
    from: { path: PORTS_DIRECTORY },
    to: { dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'no-value-import-from-port',
    comment: 'ports/ holds interfaces only, so it exports only types.',
    from: {},
    to: { path: PORTS_DIRECTORY, dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'no-adapter-in-app-source',
    comment: 'Only an entry point chooses the implementation of a port.',
    from: { path: '^apps/patient/src/' },
    to: { path: '^apps/patient/phone/' },
  },
  {
    name: 'no-platform-variant',
    comment: 'The bundler selects no file by its suffix. An entry point passes in what differs.',
    from: {},
    // A module rule requires a bound on dependents, and 100 is the largest that it accepts.
    module: {
      path: '\\.(web|native|ios|android|e2e|mock)\\.[cm]?[jt]sx?$',
      pathNot: NODE_MODULES,
      numberOfDependentsLessThan: 100,
    },
  },
  {
    name: 'no-data-in-ui',
    comment: 'ui/ receives its data as props.',
    from: { path: '^apps/(patient|console)/src/ui/' },
    to: { path: ['^apps/$1/src/(features|session|api|storage)/', '^packages/api-client/'] },
  },
  {
    name: 'no-seal-outside-access',
    comment: 'Only access/ creates the scopes that queries on patient data require.',
    from: { pathNot: '^apps/api/src/access/' },
    to: { path: '^apps/api/src/access/seal\\.ts$' },
  },
];

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: NODE_MODULES },
    exclude: { path: '^(apps|dev|packages)/[^/]+/(dist|\\.cache|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'react-native', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
