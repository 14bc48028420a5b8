/** A Babel plugin that replaces Metro's `require.context`, which Jest lacks, with expo-router's. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      const [directory] = call.node.arguments;
      call.replaceWith(template.expression.ast`
        require('expo-router/internal/testing')
          .requireContext(require('node:path').join(__dirname, ${directory}))
      `);
    },
  },
});
