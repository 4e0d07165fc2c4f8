// Side processes take these options, and so run from their TypeScript source.
process.execArgv = [...process.execArgv, '--import', 'tsx'];
