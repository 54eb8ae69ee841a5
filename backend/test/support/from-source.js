// `node --require` this to run the backend from source as Jest does, so no test meets a stale build.
const { transformFileSync } = require('@swc/core');
const Module = require('node:module');
const { join } = require('node:path');
const jsc = require('./swc-options');

const RULES = join(__dirname, '../../../rules/src');

require.extensions['.ts'] = (module, file) =>
  module._compile(transformFileSync(file, { jsc, module: { type: 'commonjs' } }).code, file);

const resolve = Module._resolveFilename;
Module._resolveFilename = (name, parent, ...rest) => {
  const isSource = parent?.filename?.endsWith('.ts');
  const sourceName = name === '@trip-planner/rules' ? RULES : name.replace(/^(\..*)\.js$/, '$1');
  return resolve.call(Module, isSource ? sourceName : name, parent, ...rest);
};
