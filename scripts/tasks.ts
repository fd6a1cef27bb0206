import { hash } from 'node:crypto';
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { runInForeground } from './foreground.js';

const root = join(import.meta.dirname, '..');
const mobile = join(root, 'apps/mobile');
const command = join(root, 'cli/src/main.ts');

Object.assign(process.env, {
  PATH: join(root, 'node_modules/.bin') + delimiter + process.env['PATH'],
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
});

/** Ends the task if the step fails. */
async function step(line: string, cwd = root, stdout: 1 | 2 = 1): Promise<void> {
  const code = await runInForeground(line, [], { cwd, shell: true, stdio: ['inherit', stdout, 2] });
  if (code !== 0) process.exit(code);
}

async function buildIfChanged(label: string, workspace: string, sources: string[]): Promise<void> {
  const exclude = ['**/node_modules/**', '**/dist/**', '**/.expo/**', '**/*.tsbuildinfo'];
  const files = globSync(['package-lock.json', `${workspace}/**`, ...sources], { cwd: root, exclude })
    .map((name) => join(root, name))
    .filter((path) => statSync(path).isFile());
  const fingerprint = hash(
    'sha256',
    files
      .sort()
      .map((path) => hash('sha1', readFileSync(path)))
      .join(),
  );
  const mark = join(root, workspace, 'dist/.built-from');
  if (existsSync(mark) && readFileSync(mark, 'utf8') === fingerprint) return;
  console.error(`▸ ${label}`);
  await step('npm run -s build', join(root, workspace), 2);
  writeFileSync(mark, fingerprint);
}

const buildApp = (): Promise<void> =>
  buildIfChanged('Building the app', 'apps/mobile', ['packages/*/src/**']);
const buildDemo = (): Promise<void> => buildIfChanged("Drawing the demo's pictures", 'demo', []);

async function shop(args: string[]): Promise<void> {
  if (args[0] === 'demo' || args[0] === 'serve') await buildApp();
  if (args[0] === 'demo') await buildDemo();
  // npm runs scripts in the project's root, but file names are meant from where the user stands.
  process.exitCode = await runInForeground(process.execPath, [command, ...args], {
    cwd: process.env['INIT_CWD'],
  });
}

async function develop(expoOptions: string[]): Promise<void> {
  await buildDemo();
  const expo = join(root, 'node_modules/expo/bin/cli');
  const programs = [
    runInForeground(process.execPath, ['--watch', '--watch-preserve-output', command, 'demo'], {
      stdio: ['ignore', 1, 2],
    }),
    runInForeground(process.execPath, [expo, 'start', ...expoOptions], { cwd: mobile }),
  ];
  // Expo reads Ctrl-C as a key press, so the API has to be told of it.
  await Promise.race(programs);
  process.emit('SIGINT', 'SIGINT');
  await Promise.all(programs);
}

const TASKS: Record<string, (args: string[]) => Promise<void>> = {
  start: () => shop(['demo']),
  shop,
  dev: () => develop(['--localhost']),
  phone: () => develop(['--lan', '--go']),
  async test() {
    await buildApp();
    await buildDemo();
    await step('vitest run');
    await step('jest', mobile);
    await step('playwright test');
  },
  async check() {
    await step('prettier --check .');
    await step('eslint . --max-warnings 0');
    await step('tsc -p . && tsc -p apps/mobile');
    await step('expo export -p ios -p android --no-bytecode --output-dir dist/native', mobile);
  },
};

const [name = '', ...args] = process.argv.slice(2);
const task = TASKS[name];
if (!task) throw new Error(`There is no task "${name}".`);
await task(args);
