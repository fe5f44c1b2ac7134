const rule = (name, from, to) => ({ name, severity: 'error', from, to });
const only = (layer, allowed) =>
  rule(
    `${layer}-imports`,
    { path: `^src/${layer}/` },
    { path: '^src/', pathNot: `^src/(${[layer, ...allowed].join('|')})/` },
  );

const phoneServices =
  'node_modules/(@op-engineering|expo-(clipboard|contacts|crypto|document-picker|file-system|haptics|linking|localization|notifications|print|sharing|speech-recognition))/';

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    rule(
      'no-stand-ins-in-the-release',
      { path: '^(src/|index\\.ts)' },
      { path: '^(dev|test|e2e|bench)/' },
    ),
    only('domain', []),
    only('ports', ['domain']),
    only('book', ['domain', 'ports']),
    only('device', ['domain', 'ports']),
    only('i18n', ['domain']),
    only('ui', ['i18n']),
    only('screens', ['domain', 'ports', 'book', 'i18n', 'ui']),
    rule(
      'rules-run-in-plain-node',
      { path: '^src/(domain|book)/' },
      { path: 'node_modules/(@types/)?(react|expo)' },
    ),
    rule(
      'only-device-touches-the-phone',
      { path: '^src/', pathNot: '^src/device/' },
      { path: phoneServices },
    ),
    rule(
      'no-sibling-screens',
      { path: '^src/screens/([^/]+)/' },
      { path: '^src/screens/', pathNot: '^src/screens/($1|shared)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^dev/(dist|public)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
