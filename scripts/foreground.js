import { spawn } from 'node:child_process';
import { once } from 'node:events';

const STOP_SIGNALS = /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP']);

/**
 * Passes stop signals on and waits for the program's end, so that the prompt returns only when nothing runs.
 * @param {string} command @param {string[]} args @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<number>} the exit code
 */
export async function runInForeground(command, args, options = {}) {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  /** @param {NodeJS.Signals} signal */
  const passOn = (signal) => child.kill(signal);
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  const [code] = await once(child, 'exit');
  for (const signal of STOP_SIGNALS) process.off(signal, passOn);
  return code ?? 1;
}
