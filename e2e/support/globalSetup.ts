import { startApiServer } from './apiServer';
import { startPreviewServer } from './previewServer';

/**
 * Starts this run's own preview, API, worker and database. With E2E_PREVIEW_URL set to a running
 * Metro, such as http://localhost:8081, the export of the preview is skipped.
 */
export default async function startServers(): Promise<() => Promise<void>> {
  const metroUrl = process.env.E2E_PREVIEW_URL;
  const preview = metroUrl
    ? { url: metroUrl, publishPreview: undefined, stop: undefined }
    : await startPreviewServer();
  const apiStart = startApiServer(preview.url);

  async function stopServers(): Promise<void> {
    await Promise.all([apiStart.then((api) => api.stop()), preview.stop?.()]);
  }

  try {
    await Promise.all([apiStart, preview.publishPreview?.()]);
  } catch (error) {
    await stopServers();
    throw error;
  }

  // Workers read the addresses from their environment.
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_API_URL = (await apiStart).url;

  return stopServers;
}
