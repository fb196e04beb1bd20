import { createEmailLink, createMapLink, createPhoneLink } from '@/domain/contact-links';

const EMPTY_ADDRESS = { line1: null, city: null, state: null, zip: null };

test.each([
  ['(415) 555-0142', 'tel:4155550142'],
  ['1.415.555.0142', 'tel:14155550142'],
  ['415–555–0142 (home)', 'tel:4155550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['415-555-0142 x204', 'tel:4155550142,204'],
  ['415-555-0142, Ext. 204', 'tel:4155550142,204'],
  ['415-555-0142 (extension 204)', 'tel:4155550142,204'],
  ['415-555-0142 #204', 'tel:4155550142,204'],
  ['*21*4155550142#', 'tel:4155550142'],
  ['415-555-0142?a=1&b=2', 'tel:4155550142'],
])('the phone %s dials %s', (phone, expectedUrl) => {
  expect(createPhoneLink(phone).url).toBe(expectedUrl);
});

test.each(['unlisted', '*#06#', '1-800-EXAMPLE', '415-555-0142 / 0143'])(
  'the phone %s is not dialed',
  (phone) => {
    expect(createPhoneLink(phone).url).toBeNull();
  },
);

test.each([
  ['+14155550142', '(415) 555-0142'],
  ['415.555.0142', '(415) 555-0142'],
  ['+45 3312 3456', '+45 3312 3456'],
  ['415-555-0142 x204', '415-555-0142 x204'],
])('the phone %s is shown as %s', (phone, expectedText) => {
  expect(createPhoneLink(phone).lines).toEqual([expectedText]);
});

test('an email address adds no header to the message', () => {
  expect(createEmailLink('a+b@example.com?bcc=c@example.com&body=#1').url).toBe(
    'mailto:a%2Bb@example.com%3Fbcc%3Dc%40example.com%26body%3D%231',
  );
});

test.each([
  ['ios', 'https://maps.apple.com/?q=5th%20%26%20Main%20%232%3F%2C%20Reno%2C%20NV%2089501'],
  ['android', 'geo:0,0?q=5th%20%26%20Main%20%232%3F%2C%20Reno%2C%20NV%2089501'],
])('on %s the whole address is one map query', (platform, expectedUrl) => {
  const address = { line1: '5th & Main #2?', city: 'Reno', state: 'NV', zip: '89501' };

  expect(createMapLink(address, platform).url).toBe(expectedUrl);
});

test('a partial address has no stray separator', () => {
  expect(createMapLink({ ...EMPTY_ADDRESS, zip: '89501' }, 'ios').lines).toEqual(['89501']);
});

test('an empty address has no link', () => {
  expect(createMapLink(EMPTY_ADDRESS, 'ios')).toBeNull();
});
