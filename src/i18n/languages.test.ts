import { chooseLanguage } from './languages';

test('chooses the first supported device language', () => {
  expect(chooseLanguage(['de', null, 'tr', 'en'])).toBe('tr');
});

test('chooses English when no device language is supported', () => {
  expect(chooseLanguage(['de'])).toBe('en');
});
