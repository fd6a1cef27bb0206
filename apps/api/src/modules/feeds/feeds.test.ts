import { afterAll, expect, test } from 'vitest';
import { importText, productByItemNo } from '../../../test/shopping.ts';
import { startTestShop } from '../../../test/test-shop.ts';

const shop = await startTestShop();
afterAll(shop.close);

test("reads a German spreadsheet's CSV, and the same file again changes nothing", async () => {
  const file =
    '\ufeffSortiment Januar\r\n\r\nARTIKELNUMMER;Titel;Größe;Preis;Bestand\r\n004711;Mantel;M;1.299,00 €;3\r\n;;;;\r\n';
  expect(await importText(shop, file, true)).toMatchObject({ created: 1 });
  expect(await importText(shop, file)).toEqual({
    created: 1,
    updated: 0,
    unchanged: 0,
    skipped: 0,
    problems: [],
  });
  expect(await importText(shop, file)).toMatchObject({ created: 0, unchanged: 1 });
  expect((await productByItemNo(shop, '004711')).variants).toMatchObject([
    { label: 'M', priceCents: 129900, stock: 3 },
  ]);
});

test("reads Shopify's variants and passes over its image rows", async () => {
  await importText(
    shop,
    'Handle,Title,Body (HTML),Option1 Name,Option1 Value,Variant Price,Variant Inventory Qty,Image Src\nhat,Hat,<p>Wool &amp; silk</p>,Size,S,10.00,-2,\nhat,,,,L,12.50,4,\nhat,,,,,,,https://images.example/a.jpg',
  );
  expect(await productByItemNo(shop, 'hat')).toMatchObject({
    description: 'Wool & silk',
    optionNames: ['Size'],
    variants: [
      { priceCents: 1000, stock: 0 },
      { priceCents: 1250, stock: 4 },
    ],
  });
});

test('a faulty row is reported and deactivates nothing, while an absent variant goes', async () => {
  const header = 'item_no;title;size;price;stock\n';
  await importText(shop, `${header}7;Hose;S;10;1\n7;Hose;M;10;1`);
  expect((await importText(shop, `${header}7;Hose;S;10;1\n7;Hose;M;1.299;1`)).problems).toEqual([
    { row: 3, message: expect.stringContaining('ambiguous') },
  ]);
  expect((await productByItemNo(shop, '7')).variants).toHaveLength(2);
  await importText(shop, `${header}7;Hose;S;10;1`);
  expect((await productByItemNo(shop, '7')).variants).toHaveLength(1);
});

test.each(['', 'a,b\n1,2', 'item_no,title,price\n8,Topf,5\n9,"cut off'])(
  'refuses %j as a whole',
  async (file) => {
    await expect(importText(shop, file)).rejects.toMatchObject({ status: 422, code: 'unreadable_file' });
    expect(await shop.db.collection('products').countDocuments({ itemNo: '8' })).toBe(0);
  },
);
