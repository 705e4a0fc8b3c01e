import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { renderWithProviders } from '../../../test/render';

const renderError = new Error('Render failed');

async function renderFailingContent() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const onError = jest.fn();
  const Content = jest.fn().mockImplementation(() => {
    throw renderError;
  });
  await renderWithProviders(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>
  );
  return { onError, Content };
}

afterEach(() => jest.mocked(console.error).mockRestore());

describe('ErrorBoundary', () => {
  it('reports a render error', async () => {
    const { onError } = await renderFailingContent();

    expect(onError).toHaveBeenCalledWith(renderError);
  });

  it('mounts its content again after "Restart"', async () => {
    const { Content } = await renderFailingContent();
    Content.mockImplementation(() => <Text>Recovered</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
