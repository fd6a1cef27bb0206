import { join } from 'node:path';
import { API_DOCS_PATH, readSettings, serveShop, type Settings, type WebApp } from '@shop/api';
import { Command } from 'commander';

const webApps: WebApp[] = [{ prefix: '/', folder: join(import.meta.dirname, '../../apps/mobile/dist/web') }];

type Note = [label: string, text: string];

interface Running {
  url: string;
  notes: Note[];
  close(): Promise<void>;
}

const progress = (message: string): void => console.error(`▸ ${message}`);

/** Listens for signals before it starts, so that Ctrl-C during start-up also stops the database. */
async function runUntilStopped(start: () => Promise<Running>): Promise<void> {
  const stopAsked = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  progress('Starting the database and the shop');
  const { url, notes, close } = await start();
  const lines: Note[] = [['App', url], ['API', url + API_DOCS_PATH], ...notes];
  const width = Math.max(...lines.map(([label]) => label.length));
  console.log(`\n${lines.map(([label, text]) => `  ${label.padEnd(width)}  ${text}`).join('\n')}\n`);
  console.log('The shop is running. Ctrl-C stops it.');
  await stopAsked;
  await close();
}

function notesOn(settings: Settings): Note[] {
  const payments = settings.testPayments
    ? 'Test provider: card orders count as paid, but no money is taken.'
    : 'No provider: only customers eligible for invoice can order.';
  const notes: Note[] = [
    ['Data', settings.dataDir],
    ['Payments', payments],
  ];
  if (!settings.staffToken) notes.push(['Staff API', 'Closed: SHOP_STAFF_TOKEN is not set.']);
  return notes;
}

export function serveCommand(): Command {
  return new Command('serve').description('run a real shop').action(() =>
    runUntilStopped(async () => {
      const settings = readSettings(process.env);
      return { ...(await serveShop({ settings, webApps, progress })), notes: notesOn(settings) };
    }),
  );
}

export function demoCommand(): Command {
  return new Command('demo').description('run the demo shop').action(async () => {
    const { startDemo } = await import('@shop/demo');
    await runUntilStopped(() => startDemo({ env: process.env, webApps, progress }));
  });
}
