import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '~/atoms/Button';
import { PagedList } from '~/components/layout/PagedList';

import { renderWithProviders } from '../../../test/render';

function RemovableList() {
  const [labels, setLabels] = useState(['Remove']);

  return (
    <PagedList
      data={labels}
      renderItem={({ item }) => <Button label={item} onPress={() => setLabels([])} />}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it('ignores a layout event that arrives after its item was removed', async () => {
  await renderWithProviders(<RemovableList />);
  const button = await screen.findByRole('button', { name: 'Remove' });
  const handleLayout = findLayoutHandler(button);

  fireEvent.press(button);

  expect(() => handleLayout({ nativeEvent: { layout: { width: 320, height: 54 } } })).not.toThrow();
});
