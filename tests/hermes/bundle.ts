import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { createInstrumenter } from 'istanbul-lib-instrument';

const SERVICES = join(__dirname, 'services.ts');

const hostServices = {
  name: 'host-services',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^node:(fs|path|crypto)$|\/memorySqlite$/ }, () => ({ path: SERVICES })),
};

const countCalls = {
  name: 'count-calls',
  setup({ onLoad }) {
    const instrumenter = createInstrumenter({ esModules: true, parserPlugins: ['typescript'] });
    onLoad({ filter: /lib[\\/]domain[\\/].*\.ts$/ }, async ({ path }) => ({
      contents: instrumenter.instrumentSync(await readFile(path, 'utf8'), path),
      loader: 'ts',
    }));
  },
};

/** A script that defines `runScenarios(name)`. Each file's modules load when it is first run. */
async function bundle(names, firstImports, plugins) {
  const loaders = names.map((name) => `'${name}': () => require('./scenarios/${name}')`);
  const contents = `
    ${firstImports.map((path) => `require('${path}');`).join('\n')}
    const files = { ${loaders.join()} };
    globalThis.runScenarios = (name) => require('./results').resultsOf(files[name]().scenarios);`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
    target: 'es2019',
    charset: 'utf8',
    inject: [SERVICES],
    define: {
      'Intl.DateTimeFormat': 'HostDateTimeFormat',
      'process.env': JSON.stringify({ DIARY_DATA: process.env.DIARY_DATA }),
    },
    plugins: [hostServices, ...plugins],
  });
  return outputFiles[0].text;
}

/** It counts the calls of each function in lib/domain, in the global `__coverage__`. */
export const bundleForNode = (names) => bundle(names, [], [countCalls]);

/** Lowered by Expo's own preset, as far as the oldest Hermes needs. */
export async function bundleForHermes(names) {
  const code = await bundle(names, ['./phoneGlobals', '@/lib/platform/plurals'], []);
  const lowered = await transformAsync(code, {
    filename: 'scenarios.js',
    configFile: false,
    sourceType: 'script',
    compact: false,
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
  });
  return lowered.code;
}
