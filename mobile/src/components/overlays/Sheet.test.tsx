import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { Button } from '~/atoms/Button';
import { ActionSheet } from '~/components/overlays/ActionSheet';
import { ConfirmSheet } from '~/components/overlays/ConfirmSheet';
import { MutationSheet } from '~/components/overlays/MutationSheet';

import { renderWithProviders } from '../../../test/render';

function BuildMenu() {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Button label="Options" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title="Race Kart"
        actions={[{ label: 'Delete', onPress: () => setOpenSheet('confirmation') }]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'confirmation'}
        onClose={closeSheet}
        title="Delete this build?"
        confirmLabel="Delete build"
        onConfirm={closeSheet}
      />
    </>
  );
}

async function openMenu() {
  await renderWithProviders(<BuildMenu />);
  fireEvent.press(screen.getByRole('button', { name: 'Options' }));
}

it('hides the screen from screen readers while a sheet is open', async () => {
  await openMenu();

  expect(screen.getByRole('heading', { name: 'Race Kart' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Options' })).toBeNull();
});

it('replaces the menu when its action opens another sheet', async () => {
  await openMenu();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Delete this build?');
});

it('closes the sheet on the Android back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openMenu();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => handleBackPress());

  expect(screen.getByRole('button', { name: 'Options' })).toBeOnTheScreen();
});

it('ignores the Android back button while a request is pending', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderWithProviders(
    <MutationSheet
      title="Block this builder?"
      confirmLabel="Block"
      successMessage="Blocked"
      onSubmit={() => new Promise(() => {})}
      onClose={onClose}
    />
  );
  fireEvent.press(screen.getByRole('button', { name: 'Block' }));

  act(() => addEventListener.mock.calls.forEach(([, handleBackPress]) => handleBackPress()));

  expect(onClose).not.toHaveBeenCalled();
});

it('ignores a press on the confirm button while the operation is pending', async () => {
  const onConfirm = jest.fn();
  await renderWithProviders(
    <ConfirmSheet
      isOpen
      isLoading
      onClose={jest.fn()}
      title="Delete this build?"
      confirmLabel="Delete build"
      onConfirm={onConfirm}
    />
  );

  fireEvent.press(screen.getByRole('button', { name: 'Delete build' }));

  expect(onConfirm).not.toHaveBeenCalled();
});
