import { sessionEnded } from '~/store/sessionSlice';

import { addRecentSearch, recentSearchesSlice } from './recentSearchesSlice';

const { reducer } = recentSearchesSlice;

test('moves a repeated search to the front whatever its case', () => {
  const state = reducer({ texts: ['bus', 'crane'] }, addRecentSearch('Crane'));

  expect(state.texts).toEqual(['Crane', 'bus']);
});

test('drops the oldest search when a ninth is added', () => {
  const state = reducer({ texts: [...'87654321'] }, addRecentSearch('9'));

  expect(state.texts).toEqual([...'98765432']);
});

test('clears the searches when the session ends', () => {
  const state = reducer(
    { texts: ['bus'] },
    sessionEnded({ accountId: 'user-1', reason: 'expired' })
  );

  expect(state.texts).toEqual([]);
});
