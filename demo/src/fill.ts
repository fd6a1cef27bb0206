import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { register } from '@shop/contract/accounts';
import { ApiError, type Call } from '@shop/contract/client';
import { findProductIds, saveTopic, uploadImage } from '@shop/contract/staff/catalog';
import { saveCompany, saveLegalPage } from '@shop/contract/staff/content';
import { editCustomer } from '@shop/contract/staff/customers';
import { importCatalog } from '@shop/contract/staff/feeds';
import { stringify } from 'csv-stringify/sync';
import { itemsIn, nth, PICTURES_FOLDER, RANGE, rowsOf, VIEWS, type Item } from './range.ts';

export const DEMO_CUSTOMER = { email: 'erika@aurelia.example', password: 'Sonnenschein' };

const TOPICS = {
  Schmuck: 'Glanz für jeden Tag',
  Mode: 'Mode zum Wohlfühlen',
  Küche: 'Kochen und genießen',
  Garten: 'Vorfreude auf den Garten',
};

function uploadPictures(staff: Call, { itemNo }: Item): Promise<string[]> {
  return Promise.all(
    VIEWS.map(
      async (view) =>
        (await staff(uploadImage, { body: await readFile(join(PICTURES_FOLDER, `${itemNo}-${view}.jpg`)) }))
          .path,
    ),
  );
}

/** Gives the products' ids by item number. */
export async function fillCatalog(staff: Call): Promise<Map<string, string>> {
  const pictures = new Map<Item, string[]>();
  for (const item of RANGE) pictures.set(item, await uploadPictures(staff, item));
  const table = stringify(
    RANGE.flatMap((item, index) => rowsOf(item, index, pictures.get(item) ?? [])),
    { header: true },
  );
  const { problems } = await staff(importCatalog, { body: Buffer.from(table) });
  if (problems.length > 0) throw new Error(`The demo's range is faulty: ${JSON.stringify(problems)}`);

  const { items } = await staff(findProductIds, { body: { itemNos: RANGE.map(({ itemNo }) => itemNo) } });
  const ids = new Map(items.map(({ itemNo, id }) => [itemNo, id]));
  for (const [sort, [department, title]] of Object.entries(TOPICS).entries()) {
    const featured = itemsIn(department);
    const productIds = featured.flatMap(({ itemNo }) => ids.get(itemNo) ?? []);
    await staff(saveTopic, {
      params: { id: `topic-${sort}` },
      body: { title, imagePath: pictures.get(nth(featured, 0))?.[0] ?? null, productIds, sort },
    });
  }
  return ids;
}

export async function fillCompany(staff: Call): Promise<void> {
  await staff(saveCompany, {
    body: {
      name: 'Aurelia',
      contact: {
        orderHotline: '0800 000 00 01',
        servicePhone: '0800 000 00 02',
        email: 'service@aurelia.example',
        hours: null,
      },
      ratingsNote: 'Die Bewertungen in diesem Demo-Shop sind erfunden.',
      bankAccount: { holder: 'Aurelia Demo GmbH', iban: 'DE00 0000 0000 0000 0000 00', bic: 'DEMODE00' },
      invoiceDueDays: 14,
    },
  });
  const body =
    'Mustertext: Dies ist ein Demo-Shop. Es kommt kein Vertrag zustande, und es wird nichts geliefert.';
  await staff(saveLegalPage, {
    params: { id: 'terms' },
    body: { language: 'de', title: 'Allgemeine Geschäftsbedingungen', body },
  });
}

export async function addDemoCustomer(staff: Call): Promise<void> {
  const billingAddress = { street: 'Heidestraße', houseNo: '17', postcode: '51147', city: 'Köln' };
  try {
    const { customer } = await staff(register, {
      body: {
        ...DEMO_CUSTOMER,
        salutation: 'ms',
        firstName: 'Erika',
        lastName: 'Mustermann',
        birthDate: '1959-08-12',
        billingAddress,
      },
    });
    await staff(editCustomer, { params: { id: customer.id }, body: { invoiceEligible: true } });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'email_taken')) throw error;
  }
}
