import fc from 'fast-check';
import { createFormat } from '../i18n/format';
import { MAX_PRICE, parseMoney } from './money';

test.each([
  ['15', 1500],
  ['12,50', 1250],
  ['12.5', 1250],
  [' 8. ', 800],
  [',5', 50],
  ['1.200', 120_000],
  ['1,200.75', 120_075],
  ['1.200,75', 120_075],
  ['1 200', 120_000],
  ['R$ 35,00', 3500],
  ['12,50 €', 1250],
  ['0', 0],
])('%j is a price', (typed, amount) => {
  expect(parseMoney(typed)).toBe(amount);
});

test.each(['', '€', '-5', '1e3', '12,5,0', '0.125', '1.200.75', 'ten', '999999999'])(
  '%j is not a price',
  (typed) => {
    expect(parseMoney(typed)).toBeNull();
  },
);

test('an amount put into a field reads back the same in every language', () => {
  const formats = [
    ['en', 'US'],
    ['es', 'ES'],
    ['es', 'MX'],
    ['pt', 'BR'],
    ['en', 'EG'],
  ].map(([language, country]) =>
    createFormat({ language, country, currency: 'EUR', hour12: false }),
  );
  fc.assert(
    fc.property(fc.nat(MAX_PRICE), (amount) =>
      formats.every((format) => parseMoney(format.amount(amount)) === amount),
    ),
  );
});
