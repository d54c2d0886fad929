/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'services', 'database', 'constants'];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-lower-layers-only`,
  severity: 'error',
  from: { path: `^${layer}/` },
  to: { path: `^(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'shipped-code-excludes-dev-and-tests',
      severity: 'error',
      from: { path: `^(index\\.ts|(${LAYERS.join('|')})/)` },
      to: { path: '^(dev|__tests__)/' },
    },
    {
      name: 'maths-excludes-react-and-expo',
      severity: 'error',
      from: { path: '^services/(eclipse|geo|math)/' },
      to: { path: '^node_modules/(react|@?expo)', reachable: true },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|\\.expo|\\.cache)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['require', 'import', 'default'],
    },
  },
};
