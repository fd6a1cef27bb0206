import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { productByItemNo } from '@shop/api/test/shopping';
import { TEST_CARDS } from '@shop/contract/test-payments';
import { test } from './fixtures.ts';

const RING_FOR_81 = '471065';
const PAN_FOR_49_99 = '471123';

const press = (page, name) => page.getByRole('button', { name }).click();
const shown = (page, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function fill(page, fields) {
  for (const [name, value] of Object.entries(fields))
    await page.getByRole('textbox', { name: new RegExp(`^${name}`) }).fill(value);
}

const openProduct = async (page, demo, itemNo) =>
  page.goto(`/product/${(await productByItemNo(demo, itemNo)).id}`);

async function fillCart(page, demo) {
  await openProduct(page, demo, PAN_FOR_49_99);
  await press(page, 'In den Warenkorb');
  await press(page, 'Zum Warenkorb');
}

async function registerAtCheckout(page) {
  await press(page, 'Zur Kasse');
  await expect(page.getByRole('heading', { name: 'Anmelden' })).toBeVisible();
  await press(page, 'Ich bin neu hier');
  await page.getByRole('radio', { name: 'Frau' }).click();
  await fill(page, {
    Vorname: 'Gisela',
    Nachname: 'Berg',
    Geburtsdatum: '3.7.1958',
    'E-Mail': `${randomUUID()}@example.org`,
    Passwort: 'Sonnenschein',
    Straße: 'Lindenweg',
    Hausnummer: '4',
    Postleitzahl: '01067',
    Ort: 'Dresden',
  });
  await press(page, 'Konto anlegen');
  await shown(page, 'Schritt 1 von 3');
}

async function buyByCard(page, cardNumber) {
  await press(page, 'Weiter');
  await shown(page, 'Schritt 2 von 3');
  await press(page, 'Weiter');
  await page.getByRole('checkbox').click();
  await press(page, 'Zahlungspflichtig bestellen');
  await fill(page, { 'Gültig bis': '12/39', Prüfnummer: '123', Kartennummer: cardNumber });
  await press(page, /56,94.€ bezahlen/);
}

test('acceptance 1: Home shows the daily offer with both prices and a running countdown', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Angebot des Tages' }).locator('../..')).toContainText(
    /\d,99.€Vorher \d+,\d\d.€/,
  );
  await expect(page.getByRole('timer')).toContainText(/noch 1(4:00|3:59)/);
  await page.clock.runFor(31_000);
  await expect(page.getByRole('timer')).toContainText(/noch 13:59:[0-2]/);
});

test('the first visit loads under 450 kB of script', async ({ page }) => {
  await page.goto('/');
  await shown(page, 'Angebot des Tages');
  const bytes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((sum, entry) => sum + entry.encodedBodySize, 0),
  );
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(450_000);
});

test('acceptance 3: a size must be chosen', async ({ page, demo }) => {
  await openProduct(page, demo, RING_FOR_81);
  await expect(page.getByRole('button', { name: 'In den Warenkorb' })).toBeDisabled();
  await page.getByRole('radio', { name: '18' }).click();
  await expect(page.getByRole('button', { name: 'In den Warenkorb' })).toBeEnabled();
});

test('acceptance 4: a guest registers at checkout, keeps the cart and pays', async ({ page, demo }) => {
  await fillCart(page, demo);
  await registerAtCheckout(page);
  await buyByCard(page, TEST_CARDS.accepted);
  await shown(page, 'Vielen Dank für Ihre Bestellung');
  await page.reload();
  await shown(page, 'Bezahlt');
  await page.goto('/cart');
  await shown(page, 'Ihr Warenkorb ist leer');
});

test('acceptance 5: shipping is free from 50 euros', async ({ page, demo }) => {
  await fillCart(page, demo);
  await expect(page.getByTestId('shipping')).toContainText('6,95');
  await page.getByRole('group', { name: 'Menge' }).getByRole('button', { name: 'Mehr' }).click();
  await expect(page.getByTestId('shipping')).toContainText('0,00');
});

test('acceptance 6: a refused card fails the order and keeps the cart', async ({ page, demo }) => {
  await fillCart(page, demo);
  await registerAtCheckout(page);
  await buyByCard(page, TEST_CARDS.refused);
  await expect(page.getByRole('alert')).toContainText('Die Zahlung ist fehlgeschlagen');
  await page.goto('/cart');
  await shown(page, 'Bratpfanne Granit');
});

test('Live plays, with its product beneath', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'TV' }).click();
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime > 1 && video.videoWidth))
    .toBe(960);
  await press(page, /Bestellnummer/);
  await expect(page).toHaveURL(/product/);
});
