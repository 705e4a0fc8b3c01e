import { screen } from '@testing-library/react-native';

import { SetThemeMultiPickerSheet } from '~/components/setThemes/SetThemeMultiPickerSheet';
import { SetThemePickerSheet } from '~/components/setThemes/SetThemePickerSheet';

import { renderWithProviders } from '../../../test/render';

const sheetProps = {
  isOpen: true,
  onClose: jest.fn(),
  setThemes: [
    { slug: 'technic', name: 'Technic' },
    { slug: 'city', name: 'City' },
    { slug: 'ideas', name: 'Ideas' },
  ],
};

it('lists a favourite theme first', async () => {
  await renderWithProviders(
    <SetThemePickerSheet
      {...sheetProps}
      favoriteSlugs={['ideas']}
      selectedSlug={null}
      onSelect={jest.fn()}
    />
  );

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Ideas');
});

it('disables only the unselected themes when the limit is reached', async () => {
  await renderWithProviders(
    <SetThemeMultiPickerSheet
      {...sheetProps}
      title="Favourite themes"
      selectedSlugs={['technic', 'ideas']}
      limit={2}
      onChange={jest.fn()}
    />
  );

  expect(screen.getByRole('checkbox', { disabled: true })).toHaveAccessibleName('City');
});
