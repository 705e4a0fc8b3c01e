import { listIndexWords, matchesQueryWords, splitSearchWords } from './searchText';

const matchesQuery = (text, query) =>
  matchesQueryWords(listIndexWords(text), splitSearchWords(query));

test.each([
  ['falcon', 'Millennium Falcon'],
  ['  FALC  mill ', 'Millennium Falcon'],
  ['cafe', 'Café Corner'],
  ['café', 'Cafe Corner'],
  ["poe's", 'Poe’s X-Wing'],
  ['poes wing', 'Poe’s X-Wing'],
  ['kobenhavn strasse', 'København Straße'],
  ['タワー', '東京タワー'],
  ['r2d2', 'R2-D2'],
  ['shield', 'S.H.I.E.L.D. Helicarrier'],
  ['Hogwarts™ Castle', 'Hogwarts Castle'],
  ['chateau', '«Château»'],
  ['hola', '¡Hola!'],
  ['rocket', '🚀Rocket'],
  ['🚀', 'Rocket🚀'],
  ['7519', '75192-1'],
  ['', 'Millennium Falcon'],
])('the query "%s" matches "%s"', (query, text) => {
  expect(matchesQuery(text, query)).toBe(true);
});

test.each([
  ['alcon', 'Millennium Falcon'],
  ['falcon wing', 'Millennium Falcon'],
  ['🚗', 'Rocket 🚀'],
  ['f.*n', 'Millennium Falcon'],
])('the query "%s" does not match "%s"', (query, text) => {
  expect(matchesQuery(text, query)).toBe(false);
});
