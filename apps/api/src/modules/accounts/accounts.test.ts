import { getCustomer, logIn, logOut, refreshSession, register } from '@shop/contract/accounts';
import { MINUTE } from '@shop/rules/berlin-time';
import { afterAll, expect, test } from 'vitest';
import { registration } from '../../../test/shopping.ts';
import { startTestShop } from '../../../test/test-shop.ts';

const shop = await startTestShop();
afterAll(shop.close);

test('registers adults once, whatever the letter case', async () => {
  await shop.guest(register, { body: registration({ email: ' Erika@Example.org ' }) });
  await expect(
    shop.guest(register, { body: registration({ email: 'erika@example.org' }) }),
  ).rejects.toMatchObject({ code: 'email_taken' });
  await expect(
    shop.guest(register, { body: registration({ birthDate: '2009-01-13' }) }),
  ).rejects.toMatchObject({ status: 422 });
  await expect(
    shop.guest(logIn, { body: { email: 'erika@example.org', password: 'wrong' } }),
  ).rejects.toMatchObject({ status: 401 });
  expect(
    (await shop.guest(logIn, { body: { email: 'ERIKA@example.org', password: 'Sonnenschein' } })).customer
      .birthDate,
  ).toBe('1958-07-03');
});

test('tokens expire, rotate with a minute of grace, and end on logging out', async () => {
  const first = await shop.guest(register, { body: registration() });
  await shop.advance(15 * MINUTE);
  await expect(shop.clientWith(first.accessToken)(getCustomer)).rejects.toMatchObject({
    code: 'token_expired',
  });
  const second = await shop.guest(refreshSession, { body: first });
  expect((await shop.guest(refreshSession, { body: first })).refreshToken).toBe(second.refreshToken);
  await shop.advance(MINUTE);
  await expect(shop.guest(refreshSession, { body: first })).rejects.toMatchObject({ status: 401 });
  expect((await shop.clientWith(second.accessToken)(getCustomer)).id).toBe(first.customer.id);
  await shop.guest(logOut, { body: second });
  await expect(shop.clientWith(second.accessToken)(getCustomer)).rejects.toMatchObject({ status: 401 });
});
