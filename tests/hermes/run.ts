// Runs each file of ./scenarios under Node and under Hermes, and fails on any difference. Arguments name some of
// the files, and `HERMES` names another VM. A file exports `scenarios`: functions, by name, that return results.
import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { runInThisContext } from 'node:vm';
import { createInstrumenter } from 'istanbul-lib-instrument';
import initSqlJs from 'sql.js';
import { bundleForHermes, bundleForNode } from './bundle';
import { recordingHost } from './host';

const LEAST_SHARE_CALLED = 0.9;
const VM_FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const VM =
  process.env.HERMES ?? resolve('node_modules/hermes-engine-cli', VM_FOLDERS[process.platform], 'hermes');

/** A question that Node never asked means that Hermes worked out another query or another value to store. */
const replaying = (name, answers) => `
  var answers = new Map(JSON.parse(${JSON.stringify(JSON.stringify(Object.entries(answers)))}));
  globalThis.askHost = function (question) {
    var left = answers.get(question);
    if (left && left.length) return left.shift();
    throw new Error('Only Hermes asked this: ' + question.slice(0, 600));
  };
  runScenarios('${name}').then(function (results) { print(JSON.stringify(results)); quit(); });`;

async function underHermes(script, file) {
  writeFileSync(file, script);
  const { stdout } = await promisify(execFile)(VM, ['-w', '-O0', '-gc-max-heap=2G', file], {
    maxBuffer: 2 ** 30,
  }).catch((error) => (error.stdout ? error : Promise.reject(error)));
  return JSON.parse(stdout);
}

function differenceOf(node, hermes) {
  if (node.failure) return `It failed under Node: ${node.failure}`;
  if (hermes.failure) return `It failed under Hermes: ${hermes.failure}`;
  if (node.text === '"(undefined)"') return 'It returns nothing to compare';
  if (node.text === hermes.text) return null;
  let at = 0;
  while (node.text[at] === hermes.text[at]) at++;
  const around = ({ text }) => text.slice(Math.max(0, at - 160), at + 160).replace(/\s+/g, ' ');
  return `Node:   ${around(node)}\nHermes: ${around(hermes)}`;
}

/** Each function of lib/domain, as [place, whether a scenario called it]. */
function domainFunctions() {
  const instrumenter = createInstrumenter({ esModules: true, parserPlugins: ['typescript'] });
  const files = readdirSync('lib/domain', { recursive: true }).filter((name) =>
    /(?<!\.test)\.ts$/.test(name),
  );
  return files.flatMap((name) => {
    const path = resolve('lib/domain', name);
    let counts = globalThis.__coverage__?.[path];
    if (!counts) {
      instrumenter.instrumentSync(readFileSync(path, 'utf8'), path);
      counts = instrumenter.lastFileCoverage();
    }
    return Object.entries(counts.fnMap).map(([id, { line }]) => [
      `${relative('.', path)}:${line}`,
      counts.f[id] > 0,
    ]);
  });
}

async function main() {
  const chosen = process.argv.slice(2).filter((argument) => argument !== '--uncalled');
  const all = readdirSync(join(__dirname, 'scenarios')).map((file) => file.replace('.ts', ''));
  const names = chosen.length > 0 ? chosen : all;
  const [forNode, forHermes, sqlite] = await Promise.all([
    bundleForNode(names),
    bundleForHermes(names),
    initSqlJs(),
  ]);

  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  const runs = [];
  for (const name of names) {
    const { askHost, answers } = recordingHost(sqlite);
    globalThis.askHost = askHost;
    // Evaluated anew, so that each file starts with empty caches, as it will in its own VM.
    runInThisContext(forNode);
    const node = await globalThis.runScenarios(name);
    const script = forHermes + replaying(name, answers);
    runs.push(underHermes(script, join(folder, `${name}.js`)).then((hermes) => ({ name, node, hermes })));
  }

  let [passed, failed] = [0, 0];
  for (const { name, node, hermes } of await Promise.all(runs)) {
    for (const scenario of Object.keys(node)) {
      const difference = differenceOf(node[scenario], hermes[scenario]);
      console.log(difference ? `✗ ${name}: ${scenario}\n${difference}\n` : `✓ ${name}: ${scenario}`);
      if (difference) failed++;
      else passed++;
    }
  }

  const functions = domainFunctions();
  const uncalled = functions.filter(([, isCalled]) => !isCalled).map(([place]) => place);
  const called = functions.length - uncalled.length;
  const isShort = chosen.length === 0 && called < functions.length * LEAST_SHARE_CALLED;
  if (isShort || process.argv.includes('--uncalled')) console.log(`Never called:\n${uncalled.join('\n')}`);
  console.log(`${isShort ? '✗ Only' : 'They call'} ${called} of lib/domain's ${functions.length} functions`);
  console.log(`${passed} passed, ${failed} failed`);
  process.exit(failed > 0 || isShort ? 1 : 0);
}

main();
