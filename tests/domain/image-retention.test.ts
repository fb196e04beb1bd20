import { areImagesExpired } from '@/domain/image-retention';

test.each([
  ['Accepted', '2027-03-31T11:59:59Z', false],
  ['Accepted', '2027-03-31T12:00:00Z', true],
  ['Rejected', '2027-03-31T12:00:00Z', true],
  ['Cancelled', '2027-03-31T12:00:00Z', true],
  ['UnderReview', '2028-01-01T00:00:00Z', false],
])('for a deposit %s at noon on March 1, expiry at %s is %s', (status, now, expected) => {
  const events = [
    { status: 'Submitted', occurredAt: '2027-01-04T12:00:00Z' },
    { status, occurredAt: '2027-03-01T12:00:00Z' },
  ];

  expect(areImagesExpired({ events }, Date.parse(now))).toBe(expected);
});
