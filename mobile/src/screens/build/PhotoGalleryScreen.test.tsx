import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PhotoGalleryScreen } from '~/screens/build/PhotoGalleryScreen';

import { createBuild } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { createLibraryServices, stubBuilds } from '../../../test/libraryFactories';
import { renderRoute } from '../../../test/renderRoute';

jest.useFakeTimers();

const EXPIRED_URL = 'https://api.example/media/front.jpg?grant=expired';
const RENEWED_URL = 'https://api.example/media/front.jpg?grant=renewed';

const createBuildWithPhoto = (url) =>
  createBuild({
    photos: [{ angle: 'front', url, smallUrl: 'https://api.example/media/small.jpg' }],
  });

test('loads a failed photo from a renewed URL after Retry', async () => {
  const services = createLibraryServices([createBuildWithPhoto(EXPIRED_URL)]);
  const params = { buildId: 'build-1', initialIndex: 0 };
  await renderRoute('PhotoGallery', PhotoGalleryScreen, params, services);
  await screen.findByText('Front · 1 of 1');
  fireEvent(screen.UNSAFE_getByProps({ url: EXPIRED_URL }), 'error');
  stubBuilds(services, [createBuildWithPhoto(RENEWED_URL)]);

  await pressControl('Retry');

  await waitFor(() => expect(screen.UNSAFE_queryByProps({ url: RENEWED_URL })).not.toBeNull());
  expect(screen.queryByText("The full-size photo didn't load.")).not.toBeOnTheScreen();
});
