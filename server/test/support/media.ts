import { deleteUnreferencedMedia } from '../../src/media/media.service.js';
import { MS_PER_MINUTE } from '../../src/shared/time.js';

export function requestMedia(server, url, headers = {}) {
  return server.app.inject({ method: 'GET', url, headers });
}

/** Expires all reservations, runs the deletion task, and returns the kind of each remaining file. */
export async function listMediaKindsAfterCleanup(server) {
  server.advanceTime(31 * MS_PER_MINUTE);
  await deleteUnreferencedMedia(server.context);
  return (await server.listMediaKeys()).map((key) => key.split('/')[0]);
}
