const tests = '\\.test\\.|/testing/|^e2e/';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: tests },
  to: typeof to === 'string' ? { path: to } : to,
});

const SERVER_LAYERS = ['records', 'features', 'workflows', 'realtime', 'jobs', 'commands', 'demo'];

/** Matches this layer of the server and all those above it. */
const above = (layer) =>
  `^server/(${SERVER_LAYERS.slice(SERVER_LAYERS.indexOf(layer)).join('|')})/`;

/** The import directions described in docs/architecture.md. */
module.exports = {
  forbidden: [
    forbid('no-cycles', '', { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('source-imports-no-tests', '', tests),
    forbid('core-stands-alone', '^core/', '^(src|server|web)/|node_modules/react'),
    forbid('core-uses-no-node-api', '^core/', { dependencyTypes: ['core'] }),
    forbid('app-imports-no-server', '^(src|web)/', '^server/'),
    forbid('server-imports-no-app', '^server/', '^(src|web)/'),
    forbid('server-ships-without-dev-packages', '^(server|core)/', {
      dependencyTypes: ['npm-dev'],
      dependencyTypesNot: ['type-only'],
    }),
    forbid('types-are-lowest', '^src/types/', '^src/(utils|api|store|component|screens)/'),
    forbid('utils-are-below-api', '^src/utils/', '^src/(api|store|component|screens)/'),
    forbid('api-is-below-store', '^src/api/', '^src/(store|component|screens)/'),
    forbid('store-is-below-screens', '^src/store/', '^src/(component|screens)/'),
    forbid('components-take-props', '^src/component/', '^src/(api|store|screens)/'),
    forbid('only-navigation-imports-screens', '^src/screens/(?!navigation/)([^/]+)/', {
      path: '^src/screens/',
      pathNot: '^src/screens/($1|shared)/',
    }),
    {
      name: 'no-folder-cycles',
      severity: 'error',
      scope: 'folder',
      from: { path: '^server/(records|features|workflows)/' },
      to: { circular: true },
    },
    forbid('storage-is-lowest', '^server/(db|adapters|data|search|text)/', above('records')),
    forbid('search-has-one-face', '^server/(?!search/)', '^server/search/(?!index\\.ts)'),
    forbid('records-are-below-features', '^server/records/', above('features')),
    forbid('features-are-below-workflows', '^server/features/', above('workflows')),
    forbid('workflows-are-below-entry-points', '^server/workflows/', above('realtime')),
    forbid('features-stand-apart', '^server/features/([^/]+)/', {
      path: '^server/features/',
      pathNot: '^server/features/$1/',
    }),
  ],
  options: {
    // Tests and their helpers reach across layers, and would make every folder part of a cycle.
    exclude: { path: '\\.test\\.' },
    doNotFollow: { path: 'node_modules|/testing/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
