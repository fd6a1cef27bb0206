import { randomUUID } from 'node:crypto';
import { register } from '@shop/contract/accounts';
import { priceLines } from '@shop/contract/cart';
import { getProduct } from '@shop/contract/catalog';
import { placeOrder } from '@shop/contract/orders';
import { findProductIds } from '@shop/contract/staff/catalog';
import { editCustomer } from '@shop/contract/staff/customers';
import { importCatalog } from '@shop/contract/staff/feeds';
import { confirmTestPayment, TEST_CARDS } from '@shop/contract/test-payments';

export const importText = (shop, text: string, dryRun = false) =>
  shop.staff(importCatalog, { body: Buffer.from(text), query: { dryRun } });

export async function productByItemNo(shop, itemNo: string) {
  const { items } = await shop.staff(findProductIds, { body: { itemNos: [itemNo] } });
  return shop.guest(getProduct, { params: items[0] });
}

export async function addProduct(shop, { itemNo = randomUUID(), price = '20.00', stock = 10 } = {}) {
  await importText(shop, `item_no,title,price,stock\n${itemNo},Bratpfanne,${price},${stock}`);
  const { id, variants } = await productByItemNo(shop, itemNo);
  const read = () => productByItemNo(shop, itemNo);
  return {
    id,
    itemNo,
    read,
    stock: async () => (await read()).variants[0].stock,
    lines: (quantity = 1) => [{ productId: id, variantId: variants[0].id, quantity }],
  };
}

export const registration = (changes = {}) => ({
  salutation: 'ms',
  firstName: 'Erika',
  lastName: 'Muster',
  email: `${randomUUID()}@example.org`,
  password: 'Sonnenschein',
  birthDate: '3.7.1958',
  billingAddress: { street: 'Lindenweg', houseNo: '4', postcode: '01067', city: 'Dresden' },
  ...changes,
});

export async function addCustomer(shop, { invoiceEligible = true } = {}) {
  const { accessToken, customer } = await shop.guest(register, { body: registration() });
  await shop.staff(editCustomer, { params: customer, body: { invoiceEligible } });
  const call = shop.clientWith(accessToken);
  async function order(lines, { key = randomUUID(), through = shop, ...body } = {}) {
    const { totalCents } = await shop.guest(priceLines, { body: { lines } });
    const request = {
      lines,
      expectedTotalCents: totalCents,
      paymentMethod: 'card',
      termsAccepted: true,
      ...body,
    };
    return through.clientWith(accessToken)(placeOrder, { idempotencyKey: key, body: request });
  }
  return { call, order };
}

export function pay(shop, { payment }, cardNumber: string = TEST_CARDS.accepted) {
  return shop.guest(confirmTestPayment, {
    params: payment,
    body: { ...payment, cardNumber, expiry: '12/39', cvc: '123' },
  });
}
