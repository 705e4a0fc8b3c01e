import { screen } from '@testing-library/react-native';

import { TextField } from '~/atoms/forms/TextField';

import { renderWithProviders } from '../../../test/render';

it.each([
  ['1/60', 'an emoji joined from several code points', '👨‍👩‍👧‍👦'],
  ['4/60', 'a word with a combining accent', 'Cafe\u0301'],
  ['4/60', 'a word with surrounding spaces', ' Kart '],
])('counts %s for %s', async (expected, _description, value) => {
  await renderWithProviders(<TextField label="Title" value={value} characterLimit={60} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
