/** Imports run one way: routes, realtime and jobs → services → rules, queries and ports → shared. */

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const AT_RUN_TIME = { dependencyTypesNot: ['type-only'] };

export default {
  forbidden: [
    forbid('no-circles', {}, { circular: true }),
    forbid(
      'shipped-code-stands-alone',
      { path: '^(mobile|server|shared)/' },
      { path: '^(dev|test|bench)/' },
    ),
    forbid('shared-knows-no-side', { path: '^shared/' }, { path: '^(mobile|server)/' }),
    forbid('app-knows-no-server', { path: '^mobile/' }, { path: '^server/' }),
    forbid('server-knows-no-app', { path: '^server/' }, { path: '^mobile/' }),
    forbid(
      'app-takes-contract-types-only',
      { path: '^(mobile|shared/(constants|utils|problems))/' },
      { path: '^shared/api/|node_modules/zod/', ...AT_RUN_TIME },
    ),
    forbid(
      'only-entries-import-device',
      { path: '^mobile/(app|src)/', pathNot: '^mobile/src/device/' },
      { path: '^mobile/src/device/' },
    ),
    forbid('chat-has-no-react', { path: '^mobile/src/chat/' }, { path: 'node_modules/react/' }),
    forbid(
      'only-entries-import-adapters',
      { path: '^server/', pathNot: '^server/(adapters/|index\\.ts)' },
      { path: '^server/adapters/' },
    ),
    forbid(
      'edges-call-services',
      { path: '^server/(routes|middleware|realtime|jobs|pages)/' },
      { path: '^server/database/', ...AT_RUN_TIME },
    ),
    forbid(
      'services-know-no-edge',
      { path: '^server/(services|adapters)/' },
      { path: '^server/(routes|middleware|realtime|jobs)/' },
    ),
    forbid(
      'foundations-know-no-service',
      { path: '^server/(rules|database|ports|texts)/' },
      { path: '^server/(services|routes|middleware|realtime|jobs)/' },
    ),
    forbid('rules-are-pure', { path: '^server/rules/' }, { path: '^server/database/' }),
    forbid(
      'sql-stays-in-database',
      { path: '^server/', pathNot: '^server/database/' },
      { path: 'node_modules/(pg|sql-template-tag)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '__tests__|^(dev|mobile|server)/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
