import { getLegalPage, getShop, type LegalPage, type LegalPageId } from '@shop/contract/shop';
import { saveCompany, saveLegalPage, type Company } from '@shop/contract/staff/content';
import type { Language } from '@shop/rules/formats';
import { notFound } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { createReadCache } from '../../platform/read-cache.ts';
import type { Module } from '../module.ts';

const TOPICS = ['content'];
const LEGAL_TEXT_BYTES = 2 ** 20;

const UNNAMED_COMPANY: Company = {
  name: 'Shop',
  contact: { orderHotline: null, servicePhone: null, email: null, hours: null },
  ratingsNote: null,
  bankAccount: null,
  invoiceDueDays: 14,
};

/** A version holds the text in every language, so one version number says what a customer accepted. */
interface LegalVersion {
  _id: string;
  page: LegalPageId;
  version: number;
  texts: Partial<Record<Language, { title: string; body: string }>>;
}

export interface Content extends Module {
  company(): Promise<Company>;
  legalPage(id: LegalPageId, language: Language): Promise<LegalPage | null>;
}

export async function createContent({ platform }: { platform: Platform }): Promise<Content> {
  const { database, signals, settings } = platform;
  const companies = await database.collection<Company & { _id: 'company' }>('company');
  const legalVersions = await database.collection<LegalVersion>('legal_pages', [
    { key: { page: 1, version: -1 } },
  ]);
  const readCompany = createReadCache<Company>(platform, { maxSize: 1 });
  const readLegal = createReadCache<LegalVersion | null>(platform, { maxSize: 20 });
  const newestFirst = { sort: { version: -1 } } as const;

  const company = (): Promise<Company> =>
    readCompany('company', TOPICS, async () => ({ value: (await companies.findOne()) ?? UNNAMED_COMPANY }));

  async function legalPage(id: LegalPageId, language: Language): Promise<LegalPage | null> {
    const newest = await readLegal(id, TOPICS, async () => ({
      value: await legalVersions.findOne({ page: id }, newestFirst),
    }));
    const text = newest?.texts[language] ?? newest?.texts.de;
    return newest && text ? { id, ...text, version: String(newest.version) } : null;
  }

  return {
    company,
    legalPage,
    routes(router) {
      router.handleCached(
        getShop,
        () => TOPICS,
        async () => ({
          value: {
            ...(await company()),
            paymentMethods: [...(settings.testPayments ? ['card' as const] : []), 'invoice' as const],
            loyalty: settings.payback !== undefined,
            termsVersion: (await legalPage('terms', 'de'))?.version ?? null,
          },
        }),
      );
      router.handle(getLegalPage, async ({ params, query }) => {
        const page = await legalPage(params.id, query.language);
        if (!page) throw notFound('page');
        return page;
      });
      router.handle(saveCompany, ({ body }) =>
        database.transact(async (transaction) => {
          await companies.replaceOne({ _id: 'company' }, body, {
            upsert: true,
            session: transaction.session,
          });
          signals.send(transaction, TOPICS);
          return body;
        }),
      );
      router.handle(
        saveLegalPage,
        ({ params: { id }, body: { language, ...text } }) =>
          database.transact(async (transaction) => {
            const { session } = transaction;
            const newest = await legalVersions.findOne({ page: id }, { ...newestFirst, session });
            const isSame =
              newest?.texts[language]?.body === text.body && newest.texts[language].title === text.title;
            const version = (newest?.version ?? 0) + (isSame ? 0 : 1);
            if (!isSame) {
              const texts = { ...newest?.texts, [language]: text };
              await legalVersions.insertOne(
                { _id: `${id}-${version}`, page: id, version, texts },
                { session },
              );
              signals.send(transaction, TOPICS);
            }
            return { id, ...text, version: String(version) };
          }),
        { bodyLimit: LEGAL_TEXT_BYTES },
      );
    },
  };
}
