/** A Babel plugin that implements Metro's `require.context`, which Jest lacks. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      call.replaceWith(template.expression.ast`
        require('expo-router/testing-library').getMockContext(
          require('node:path').join(__dirname, ${call.node.arguments[0]})
        )
      `);
    },
  },
});
