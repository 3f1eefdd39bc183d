import { createFormatter } from '@/i18n/formatter';
import { createDistanceSchema, createMoneySchema, createRateSchema, requireValue } from './field-schemas';

const formatter = createFormatter('en', 'mi');

test.each([
  ['1.10', 110],
  ['0', 0],
  ['99,999.99', 9_999_999],
  ['', null],
])('reads the amount %j as %j cents', (text, cents) => {
  expect(createMoneySchema(formatter).parse(text)).toBe(cents);
});

test.each([
  ['100000', 'Enter less than $100,000.'],
  ['9'.repeat(400), 'Enter less than $100,000.'],
  ['-1', 'Enter 0 or more.'],
  ['twelve', 'Enter a number, like 12.50.'],
  ['0.725', 'Use at most two decimals.'],
  ['$45.210', '45.210 could mean thousands or decimals. Type 45210 or 45.21.'],
  ['1.125', '1.125 could mean thousands or decimals. Type 1125 or 1.1250.'],
])('rejects the amount %j with its own message', (text, message) => {
  expect(createMoneySchema(formatter).safeParse(text).error?.issues).toMatchObject([{ message }]);
});

test('keeps a fraction of a cent in a rate', () => {
  expect(createRateSchema(formatter).parse('0.725')).toBe(72.5);
});

test('converts typed kilometers to miles', () => {
  expect(createDistanceSchema(createFormatter('en', 'km')).parse('16.09344')).toBeCloseTo(10, 9);
});

test('rejects more than 1,000 miles', () => {
  expect(createDistanceSchema(formatter).safeParse('1000.1').error?.issues).toMatchObject([
    { message: 'Enter 1,000 mi or less.' },
  ]);
});

test('rejects an empty required field', () => {
  expect(requireValue(createMoneySchema(formatter), 'Required').safeParse(' ').error?.issues).toMatchObject([
    { message: 'Required' },
  ]);
});
