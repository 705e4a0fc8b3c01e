import { act, fireEvent, screen } from '@testing-library/react-native';

import { EditBuildScreen } from '~/screens/build/EditBuildScreen';
import { api } from '~/store/api';

import { createBuild } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { createLibraryServices, stubBuilds } from '../../../test/libraryFactories';
import { renderRoute } from '../../../test/renderRoute';

const UPDATE_ROUTE = 'PATCH /builds/build-1';

beforeEach(() => {
  jest.useFakeTimers();
});

/** Types a title, and then delivers a newer copy of the build that has 300 pieces. */
async function editTitleBeforeRefetch() {
  const services = createLibraryServices([createBuild()]);
  services.server.stubRoute(UPDATE_ROUTE, createBuild());
  const result = await renderRoute('EditBuild', EditBuildScreen, { buildId: 'build-1' }, services);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Lake House');
  stubBuilds(services, [createBuild({ pieceCount: 300 })]);
  await act(async () => result.store.dispatch(api.util.invalidateTags(['BuildDetail'])));
  await screen.findByDisplayValue('300');
  return result;
}

test('saves the typed title together with the newer values of the untouched fields', async () => {
  const { services } = await editTitleBeforeRefetch();

  await pressControl('Save');

  expect(services.server.getRequests(UPDATE_ROUTE)).toMatchObject([
    { body: { title: 'Lake House', pieceCount: 300 } },
  ]);
});

test('still asks before discarding the typed title after a refetch', async () => {
  await editTitleBeforeRefetch();

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
