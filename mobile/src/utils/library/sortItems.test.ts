import { sortItems } from './sortItems';

const ITEMS = [
  { title: 'Car 10', pieceCount: 50, createdAt: '2026-01-02T00:00:00.000Z' },
  { title: 'Éclair', pieceCount: null, createdAt: '2026-01-03T00:00:00.000Z' },
  { title: 'Zoo', pieceCount: 50, createdAt: '2026-01-04T00:00:00.000Z' },
  { title: 'car 2', pieceCount: 900, createdAt: '2026-01-01T00:00:00.000Z' },
];

test.each([
  ['newest', ['Zoo', 'Éclair', 'Car 10', 'car 2']],
  ['oldest', ['car 2', 'Car 10', 'Éclair', 'Zoo']],
  ['title', ['car 2', 'Car 10', 'Éclair', 'Zoo']],
  ['mostPieces', ['car 2', 'Zoo', 'Car 10', 'Éclair']],
  ['fewestPieces', ['Zoo', 'Car 10', 'car 2', 'Éclair']],
] as const)('the order %s gives %j', (order, expectedTitles) => {
  expect(sortItems(ITEMS, order).map(({ title }) => title)).toEqual(expectedTitles);
});
