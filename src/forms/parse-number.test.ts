import * as fc from 'fast-check';
import { createFormatter } from '@/i18n/formatter';
import { LANGUAGES } from '@/i18n/languages';
import { parseNumber } from './parse-number';

describe.each(LANGUAGES)('in language %s', (language) => {
  test.each([
    ['12.5', 12.5],
    ['12,50', 12.5],
    ['$12.50', 12.5],
    ['$ 12.50', 12.5],
    ['12,50 $', 12.5],
    ['US$12.50', 12.5],
    [' 12 ', 12],
    ['12\r\n', 12],
    ['12.', 12],
    ['.5', 0.5],
    [',5', 0.5],
    ['0.725', 0.725],
    ['0,725', 0.725],
    ['1,234.56', 1234.56],
    ['1.234,56', 1234.56],
    ['1 234,56', 1234.56],
    ['45\u00a0210', 45210],
    ['1,234,567', 1234567],
    ['1.234.567', 1234567],
  ])('reads %j as %d', (text, value) => {
    expect(parseNumber(text, language)).toEqual({ status: 'valid', value });
  });

  test.each(['abc', '.', '1.2.3', '12,34.56', '1e3', '12 5', '0x10', 'Infinity', '$$5'])(
    'rejects %j',
    (text) => {
      expect(parseNumber(text, language)).toEqual({ status: 'invalid' });
    },
  );

  test.each(['', '  ', '$'])('treats %j as empty', (text) => {
    expect(parseNumber(text, language)).toEqual({ status: 'empty' });
  });

  test.each(['-5', '$-5', '-$5', '−5'])('reports %j as negative', (text) => {
    expect(parseNumber(text, language)).toEqual({ status: 'negative' });
  });

  test.each(['45.210', '1234.567'])('reports %j as ambiguous', (text) => {
    expect(parseNumber(text, language)).toEqual({ status: 'ambiguous', separator: '.' });
  });

  test('reads back any value that a field was filled with', () => {
    const { formatInput } = createFormatter(language, 'mi');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 2_000_000 }), (thousandths) => {
        const value = thousandths / 1000;
        expect(parseNumber(formatInput(value, [0, 3]), language)).toEqual({ status: 'valid', value });
      }),
      { seed: 1 },
    );
  });
});

test('reads a comma before three digits as grouping in English', () => {
  expect(parseNumber('45,210', 'en')).toEqual({ status: 'valid', value: 45210 });
});

test.each(['tr', 'es'] as const)('reports a comma before three digits as ambiguous in %s', (language) => {
  expect(parseNumber('45,210', language)).toEqual({ status: 'ambiguous', separator: ',' });
});
