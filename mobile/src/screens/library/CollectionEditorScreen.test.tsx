import { fireEvent, screen } from '@testing-library/react-native';

import { CollectionEditorScreen } from '~/screens/library/CollectionEditorScreen';

import { createCollection } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { pressControl } from '../../../test/interactions';
import { createLibraryServices } from '../../../test/libraryFactories';
import { renderRoute } from '../../../test/renderRoute';

beforeEach(() => {
  jest.useFakeTimers();
});

function renderEditor(params) {
  const services = createLibraryServices([], { collections: [createCollection()] });
  return renderRoute('CollectionEditor', CollectionEditorScreen, params, services);
}

test('creates a private collection unless Public is chosen', async () => {
  const { services } = await renderEditor({});
  services.server.stubRoute('POST /collections', createCollection());
  fireEvent.changeText(screen.getByLabelText('Name'), ' Trains ');

  await pressControl('Save');

  expect(services.server.getRequests('POST /collections')).toMatchObject([
    { body: { name: 'Trains', visibility: 'private' } },
  ]);
});

test('saves a changed visibility and closes without asking', async () => {
  const { services, getRoutes } = await renderEditor({ collectionId: 'collection-1' });
  services.server.stubRoute('PATCH /collections/collection-1', createCollection());
  await pressControl('Public', 'radio');

  await pressControl('Save');

  expect(services.server.getRequests('PATCH /collections/collection-1')).toMatchObject([
    { body: { name: 'Houses', visibility: 'public' } },
  ]);
  expect(getRoutes()).toEqual([]);
});

test('keeps the typed name when the server rejects the collection', async () => {
  const { services } = await renderEditor({});
  services.server.stubRoute('POST /collections', createFailure(500, 'internal_error'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Trains');

  await pressControl('Save');

  expect(await screen.findByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trains');
});

test('asks before closing with a typed name', async () => {
  await renderEditor({});
  fireEvent.changeText(screen.getByLabelText('Name'), 'Trains');

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('shows the not-found state for a collection that has been deleted', async () => {
  await renderEditor({ collectionId: 'deleted' });

  expect(await screen.findByText('Collection not found')).toBeOnTheScreen();
});
