import { getFavouriteName, sortFavourites } from '../../../src/domain/product/favourites.js';

const FAVOURITES = [
  { tradeName: 'Ñu Ficticio', addedAt: '2027-01-02', product: null },
  { tradeName: 'Zeta Ficticio', addedAt: '2027-01-01', product: { tradeName: 'Ámbar Ficticio' } },
  { tradeName: 'nube ficticia', addedAt: '2027-01-03', product: null },
];

test.each([
  ['name', ['Ámbar Ficticio', 'nube ficticia', 'Ñu Ficticio']],
  ['date', ['nube ficticia', 'Ñu Ficticio', 'Ámbar Ficticio']],
])('sorting by %s gives %j', (sortOrder, expectedNames) => {
  expect(sortFavourites(FAVOURITES, sortOrder).map(getFavouriteName)).toEqual(expectedNames);
});
