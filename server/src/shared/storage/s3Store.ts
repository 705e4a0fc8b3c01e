import { Readable } from 'node:stream';

import { AwsClient } from 'aws4fetch';

import { MS_PER_MINUTE } from '../time.js';
import type { MediaStore } from './MediaStore.js';

export interface S3Settings {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const REQUEST_TIMEOUT_MS = MS_PER_MINUTE;
/** Covers the whole body, which is read only as fast as a phone downloads it. */
const DOWNLOAD_TIMEOUT_MS = 15 * MS_PER_MINUTE;

export function createS3Store({ bucketUrl, ...credentials }: S3Settings): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function sendRequest(key: string, options: RequestInit): Promise<Response> {
    const response = await client.fetch(`${bucketUrl.replace(/\/$/, '')}/${key}`, {
      signal: AbortSignal.timeout(
        options.method === 'GET' ? DOWNLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS
      ),
      ...options,
    });
    if (response.ok) return response;
    await response.body?.cancel();
    throw new Error(`S3 ${options.method} ${key} returned status ${response.status}`);
  }

  return {
    async writeFile(key, data) {
      await sendRequest(key, { method: 'PUT', body: data });
    },
    async getFileSize(key) {
      const response = await sendRequest(key, {
        method: 'HEAD',
        // A store that compresses files would otherwise report the compressed length.
        headers: { 'accept-encoding': 'identity' },
      });
      return Number(response.headers.get('content-length'));
    },
    async openFile(key, range) {
      const { body } = await sendRequest(key, {
        method: 'GET',
        headers: range ? { range: `bytes=${range.start}-${range.end}` } : {},
      });
      if (!body) throw new Error(`S3 GET ${key} returned no body`);
      return Readable.fromWeb(body);
    },
    async deleteFile(key) {
      await sendRequest(key, { method: 'DELETE' });
    },
  };
}
