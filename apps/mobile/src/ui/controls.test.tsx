import { expect, jest, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Stepper } from './controls.tsx';
import { Price } from './price.tsx';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de' }] }));

test('the stepper stays between one and its limit', async () => {
  const onChange = jest.fn();
  await render(<Stepper value={1} max={2} onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Weniger' }));
  await userEvent.press(screen.getByRole('button', { name: 'Mehr' }));
  expect(onChange.mock.calls).toEqual([[2]]);
});

test('a price shows what it was and what a litre costs', async () => {
  await render(
    <Price
      of={{
        priceCents: 3499,
        regularPriceCents: 4499,
        pricesDiffer: true,
        measurePrice: { priceCents: 69980, per: 'l' },
      }}
    />,
  );
  for (const text of [/^ab 34,99/, /^44,99/, /^699,80.€ \/ l$/]) expect(screen.getByText(text)).toBeTruthy();
});
