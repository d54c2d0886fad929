/** Metro resolves `require.context` at build time. It is isolated here because Jest lacks it. */
export const routeContext = require.context('../../app');
