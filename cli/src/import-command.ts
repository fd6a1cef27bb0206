import { open } from 'node:fs/promises';
import { openShop, readSettings, SetupError } from '@shop/api';
import { Command } from 'commander';

async function importCatalog(path: string, { dryRun = false }: { dryRun?: boolean }): Promise<void> {
  await using file = await open(path).catch((error: Error) => {
    throw new SetupError(`Cannot read the file: ${error.message}`);
  });
  if ((await file.stat()).isDirectory()) throw new SetupError(`${path} is a folder, not a file.`);
  const shop = await openShop({ settings: readSettings(process.env), progress: console.error });
  try {
    const { created, updated, unchanged, skipped, problems } = await shop.modules.feeds.importCatalog(
      file.createReadStream(),
      dryRun,
    );
    for (const { row, message } of problems) console.log(row > 0 ? `Row ${row}: ${message}` : message);
    console.log(`${created} created, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped.`);
    if (dryRun) console.log('This was a dry run: nothing has changed.');
    if (skipped > 0 && created + updated + unchanged === 0) process.exitCode = 1;
  } finally {
    await shop.close();
  }
}

export function importCommand(): Command {
  const command = new Command('import').description('read a feed, whether or not the shop is running');
  command
    .command('catalog')
    .description("read the shop's own table or Shopify's product CSV")
    .argument('<file>')
    .option('--dry-run', 'report what would change, and change nothing')
    .action(importCatalog);
  return command;
}
