import { buildAccount, buildClient, clients } from '@dev/fake-api/responses/clients';

import { indexAccounts, indexClients, searchEntries } from '@/domain/client-search';

function isMatch(clientFields, query) {
  return searchEntries(indexClients([buildClient(clientFields)]), query).length === 1;
}

test.each([
  ['Margaret Alvarez', 'ALV'],
  ['Margaret Alvarez', 'alvarez, marg'],
  ['María-José Fernández', 'jose fernandez'],
  ['Jose Fernandez', 'José'],
  ['Łukasz Sørensen', 'lukasz sorensen'],
  ["Sean O'Brien", 'obrien'],
  ["Sean O'Brien", 'o’brien'],
  ['Sean O’Brien', 'brien'],
  ['Sean OBrien', "o'brien"],
  ['李明', '李'],
])('the name %s matches %s', (fullName, query) => {
  expect(isMatch({ fullName }, query)).toBe(true);
});

test.each([
  ['415-555-0142', '(415) 555-01'],
  ['(415) 555-0142', '4155550142'],
  ['415-555-0142', '+14155550142'],
  ['+1 415 555 0142', '0142'],
])('the phone %s matches %s', (phone, query) => {
  expect(isMatch({ phone }, query)).toBe(true);
});

test('letters do not match the middle of a name', () => {
  expect(isMatch({ fullName: 'Margaret Alvarez' }, 'garet')).toBe(false);
});

test('every word of the query must match', () => {
  expect(isMatch({ fullName: 'Margaret Alvarez' }, 'margaret ellery')).toBe(false);
});

test('digits do not match across two account numbers', () => {
  const accounts = [buildAccount({ numberLast4: '7788' }), buildAccount({ numberLast4: '9900' })];

  expect(isMatch({ accounts }, '8899')).toBe(false);
});

test('a client matches the last 4 digits of any account', () => {
  const matches = searchEntries(indexClients(clients), '3359');

  expect(matches.map(({ client }) => client.fullName)).toEqual(['Thomas Ellery']);
});

test('an account does not match the number of its client’s other account', () => {
  const matches = searchEntries(indexAccounts(clients), 'ellery 3359');

  expect(matches.map(({ account }) => account.numberLast4)).toEqual(['3359']);
});

test('a blank query matches every entry', () => {
  expect(searchEntries(indexClients(clients), '  ')).toHaveLength(clients.length);
});
