import { buildNewsItem } from '@dev/fake-api/responses/market';

import { formatByline } from '@/domain/news';

const NOW = new Date('2027-01-08T10:00:00').getTime();

test.each([
  ['2027-01-08T10:03:00', 'Sample feed · Just now'],
  ['2027-01-08T09:01:00', 'Sample feed · 59 min ago'],
  ['2027-01-08T09:00:00', 'Sample feed · 1 h ago'],
  ['2027-01-07T10:00:00', 'Sample feed · Yesterday'],
  ['2027-01-06T23:00:00', 'Sample feed · Jan 6'],
  [null, 'Sample feed'],
])('the byline of an item published at %s is "%s"', (publishedAt, expected) => {
  expect(formatByline(buildNewsItem({ publishedAt }), NOW)).toBe(expected);
});
