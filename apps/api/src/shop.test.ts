import { expect, test } from 'vitest';
import { startTestShop } from '../test/test-shop.ts';

test('reports health, describes itself and answers unknown addresses with a problem', async () => {
  await using shop = await startTestShop();

  expect((await fetch(`${shop.url}/health`)).status).toBe(200);
  expect(await (await fetch(`${shop.url}/api/v1/openapi.json`)).json()).toMatchObject({ openapi: '3.1.0' });
  expect(await (await fetch(`${shop.url}/api/v1/docs`)).text()).toContain('swagger-ui');

  const missing = await fetch(`${shop.url}/api/v1/nothing`);
  expect(missing.headers.get('content-type')).toContain('application/problem+json');
  expect(missing.headers.get('x-server-time')).toBe(String(shop.clock.now().getTime()));
  expect(await missing.json()).toMatchObject({ status: 404, code: 'not_found' });
});
