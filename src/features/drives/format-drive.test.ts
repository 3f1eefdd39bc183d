import { i18n } from '@/i18n/i18n';
import { formatDuration } from './format-drive';

test.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 hr'],
  [135, '2 hr 15 min'],
])('formats %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes * 60_000, i18n.getFixedT('en'))).toBe(expectedText);
});
