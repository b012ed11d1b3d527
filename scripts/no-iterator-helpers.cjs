// A lint rule. Only its type tells an iterator's `map`, which Hermes lacks, from an array's.
const DECLARED_IN = /\/lib\.es(\d+|next)\.iterator\.d\.ts$/;

module.exports = {
  meta: { messages: { missing: 'Hermes lacks iterator helpers. Spread it into an array first.' } },
  create: (context) => ({
    'CallExpression > MemberExpression.callee'({ property }) {
      const symbol = context.sourceCode.parserServices.getSymbolAtLocation(property);
      if (symbol?.declarations?.some((node) => DECLARED_IN.test(node.getSourceFile().fileName)))
        context.report({ node: property, messageId: 'missing' });
    },
  }),
};
