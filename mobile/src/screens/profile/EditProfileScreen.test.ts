import { act, fireEvent, screen } from '@testing-library/react-native';

import { createCommunityServices } from '../../../test/communityFactories';
import {
  createAccount,
  createOwnBuild,
  createOwnProfile,
  createPage,
} from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { pressControl, typeText } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openEditor({ profile = createOwnProfile(), builds = [] } = {}) {
  const services = createCommunityServices({ account: createAccount({ profile }) });
  services.server.stubRoute('GET /builds', createPage(builds));
  for (const route of ['PUT /me/profile', 'PUT /me/avatar', 'DELETE /me/avatar']) {
    services.server.stubRoute(route, createAccount());
  }
  const { navigation } = await renderApp(services);
  await act(async () => navigation.navigate('EditProfile'));
  return services;
}

describe('handle', () => {
  it('is saved without spaces, capitals and the leading @', async () => {
    const { server } = await openEditor();
    await typeText('Handle', ' @Mira_Rebuilds ');

    await pressControl('Save');

    expect(server.getRequests('PUT /me/profile')).toMatchObject([
      { body: { handle: 'mira_rebuilds' } },
    ]);
  });

  it.each([
    [{ status: 'available' }, '@mira is available. Links to @mira_builds will stop working.'],
    [{ status: 'taken' }, 'That handle is taken. Try another.'],
    [{ status: 'reserved' }, 'That handle is reserved. Try another.'],
    [createFailure(500, 'internal_error'), "We'll check this handle when you save."],
  ])('shows the result %j of the live check', async (response, expectedText) => {
    const { server } = await openEditor();
    server.stubRoute('GET /handles/availability', response);

    await typeText('Handle', 'mira');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['mi', 'mira builds', 'müller', 'a'.repeat(21)])('is not saved as "%s"', async (text) => {
    const { server } = await openEditor();
    await typeText('Handle', text);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Use 3 to 20 characters/);
    expect(server.getRequests('PUT /me/profile')).toEqual([]);
  });

  it('shows the conflict and keeps the form when another user saved it first', async () => {
    const { server } = await openEditor();
    server.stubRoute('PUT /me/profile', createFailure(409, 'handle_taken'));
    await typeText('Handle', 'mira');
    await typeText('Bio (optional)', 'Boats.');

    await pressControl('Save');

    expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Boats.')).toBeOnTheScreen();
  });

  it('still shows a conflict after the field loses focus', async () => {
    const { server } = await openEditor();
    server.stubRoute('GET /handles/availability', { status: 'available' });
    await typeText('Handle', 'mira');
    await screen.findByText(/is available/);
    server.stubRoute('GET /handles/availability', { status: 'taken' });
    server.stubRoute('PUT /me/profile', createFailure(409, 'handle_taken'));
    await pressControl('Save');

    await act(async () => fireEvent(screen.getByLabelText('Handle'), 'blur'));

    expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
  });
});

describe('avatar', () => {
  it('is not uploaded when the changes are discarded', async () => {
    const { server, photos } = await openEditor();
    photos.pickSquarePhoto.mockResolvedValue({ uri: 'file:///face.heic' });
    await pressControl('Add a profile photo');
    await pressControl('Close');

    await pressControl('Discard');

    expect(server.getRequests('PUT /me/avatar')).toEqual([]);
  });

  it('is not uploaded when the other fields are rejected', async () => {
    const { server, photos } = await openEditor();
    server.stubRoute('PUT /me/profile', createFailure(409, 'handle_taken'));
    photos.pickSquarePhoto.mockResolvedValue({ uri: 'file:///face.heic' });
    await pressControl('Add a profile photo');

    await pressControl('Save');

    await screen.findByText('That handle is taken. Try another.');
    expect(server.getRequests('PUT /me/avatar')).toEqual([]);
  });

  it('is named as the failure and stays in the form when only its upload fails', async () => {
    const { server, photos } = await openEditor();
    server.stubRoute('PUT /me/avatar', createFailure(500, 'internal_error'));
    photos.pickSquarePhoto.mockResolvedValue({ uri: 'file:///face.heic' });
    await pressControl('Add a profile photo');

    await pressControl('Save');

    expect(await screen.findByText('Photo not saved.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change profile photo')).toBeOnTheScreen();
  });

  it('is deleted on Save after Remove photo', async () => {
    const profile = createOwnProfile({ avatarUrl: 'https://api.test/media/avatar.webp' });
    const { server } = await openEditor({ profile });
    await pressControl('Change profile photo');
    await pressControl('Remove photo');

    await pressControl('Save');

    expect(server.getRequests('DELETE /me/avatar')).toHaveLength(1);
  });

  it('asks for another photo when the picked one cannot be decoded', async () => {
    const { photos } = await openEditor();
    photos.pickSquarePhoto.mockResolvedValue({ uri: 'file:///damaged.jpg' });
    photos.convertToJpeg.mockRejectedValue(new Error('Decoding failed'));

    await pressControl('Add a profile photo');

    expect(screen.getByText("That photo couldn't be opened. Choose another.")).toBeOnTheScreen();
  });
});

describe('pinned builds', () => {
  const builds = ['a', 'b', 'c', 'd'].map((id) =>
    createOwnBuild({ id, title: `Build ${id}`, isPublished: true })
  );

  it('are saved in the order of selection', async () => {
    const { server } = await openEditor({ builds });
    await pressControl('Pinned builds, None');
    await pressControl('Build c', 'checkbox');
    await pressControl('Build a', 'checkbox');
    await pressControl('Done');

    await pressControl('Save');

    expect(server.getRequests('PUT /me/profile')).toMatchObject([
      { body: { pinnedBuildIds: ['c', 'a'] } },
    ]);
  });

  it('cannot exceed three', async () => {
    await openEditor({ builds, profile: createOwnProfile({ pinnedBuildIds: ['a', 'b', 'c'] }) });

    await pressControl('Pinned builds, 3');

    expect(screen.getByRole('checkbox', { name: 'Build d' })).toBeDisabled();
  });

  it('come first in a long list, of which only the first rows are rendered', async () => {
    const manyBuilds = Array.from({ length: 100 }, (_, index) =>
      createOwnBuild({ id: `build-${index}`, title: `Build ${index}`, isPublished: true })
    );
    await openEditor({
      builds: manyBuilds,
      profile: createOwnProfile({ pinnedBuildIds: ['build-99'] }),
    });

    await pressControl('Pinned builds, 1');

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Build 99');
    expect(screen.queryByLabelText('Build 98')).toBeNull();
  });

  it('exclude unpublished builds', async () => {
    await openEditor({ builds: [createOwnBuild({ isPublished: false })] });

    await pressControl('Pinned builds, None');

    expect(screen.getByText('Nothing to pin yet.')).toBeOnTheScreen();
  });
});

it('saves on the second attempt after a server error', async () => {
  const { server } = await openEditor();
  server.stubRoute('PUT /me/profile', createFailure(500, 'internal_error'));
  await typeText('Display name', 'Mira Lind');
  await pressControl('Save');
  await screen.findByText('Not saved.');
  server.stubRoute('PUT /me/profile', createAccount());

  await pressControl('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(server.getRequests('PUT /me/profile')[1].body.displayName).toBe('Mira Lind');
});
