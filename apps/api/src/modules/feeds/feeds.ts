import { importCatalog, type ImportReport } from '@shop/contract/staff/feeds';
import { readBytes } from '../../platform/read-bytes.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Media } from '../media/media.ts';
import type { Module } from '../module.ts';
import { readCatalog } from './read-catalog.ts';

const MAX_MEGABYTES = 100;
const MAX_PROBLEMS = 1000;
/** Small enough that orders for these products wait only a moment. */
const BATCH_SIZE = 200;

export interface Feeds extends Module {
  importCatalog(file: AsyncIterable<Buffer>, dryRun: boolean): Promise<ImportReport>;
}

export async function createFeeds({ catalog, media }: { catalog: Catalog; media: Media }): Promise<Feeds> {
  async function importFile(file: AsyncIterable<Buffer>, dryRun: boolean): Promise<ImportReport> {
    const { drafts, skipped, problems } = await readCatalog(await readBytes(file, MAX_MEGABYTES), media);
    const report = {
      created: 0,
      updated: 0,
      unchanged: 0,
      skipped,
      problems: problems.slice(0, MAX_PROBLEMS),
    };
    for (let start = 0; start < drafts.length; start += BATCH_SIZE) {
      for (const outcome of await catalog.importProducts(drafts.slice(start, start + BATCH_SIZE), dryRun))
        report[outcome] += 1;
    }
    return report;
  }

  return {
    importCatalog: importFile,
    routes: (router) => router.handle(importCatalog, ({ body, query }) => importFile(body, query.dryRun)),
  };
}
