import { buildAccount, buildClient } from '@dev/fake-api/responses/clients';

import { buildBookEntries, sortBookEntries } from '@/domain/book';

function getSortedNames(clients, order) {
  return sortBookEntries(buildBookEntries(clients, 'clients'), order).map(
    ({ client }) => client.fullName,
  );
}

test('sorting by last name files people, entities and suffixes as an address book does', () => {
  const expectedNames = [
    'Zoe Álvarez',
    'Daniel Brandt, Jr.',
    'The Chen Family Trust',
    'Desai, Priya',
    'Adam Ellery III',
    'Thomas Ellery',
  ];
  const clients = expectedNames.map((fullName) => buildClient({ fullName })).reverse();

  expect(getSortedNames(clients, 'lastName')).toEqual(expectedNames);
});

test.each([
  ['firstName', ['Gain', 'Loss', 'Unknown']],
  ['largestValue', ['Loss', 'Unknown', 'Gain']],
  ['largestGain', ['Gain', 'Loss', 'Unknown']],
  ['largestLoss', ['Loss', 'Gain', 'Unknown']],
])('the order %s gives %j', (order, expectedNames) => {
  const clients = [
    ['Unknown', '500.00', null],
    ['Gain', '90.00', '1.00'],
    ['Loss', '1000.00', '-1.00'],
  ].map(([fullName, totalValue, dayChange]) =>
    buildClient({ fullName, accounts: [buildAccount({ totalValue, dayChange })] }),
  );

  expect(getSortedNames(clients, order)).toEqual(expectedNames);
});

test('a client’s row has no day change percent when one account’s is unknown', () => {
  const client = buildClient({ accounts: [buildAccount(), buildAccount({ dayChange: null })] });

  expect(buildBookEntries([client], 'clients')[0].dayChangePercent).toBeNull();
});
