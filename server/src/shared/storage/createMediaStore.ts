import type { Config } from '../config/config.js';
import { createDirectoryStore } from './directoryStore.js';
import type { MediaStore } from './MediaStore.js';
import { createS3Store } from './s3Store.js';

export function createMediaStore(config: Config): MediaStore {
  if (config.S3_BUCKET_URL && config.S3_ACCESS_KEY_ID && config.S3_SECRET_ACCESS_KEY) {
    return createS3Store({
      bucketUrl: config.S3_BUCKET_URL,
      region: config.S3_REGION,
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    });
  }
  if (config.MEDIA_DIRECTORY) return createDirectoryStore(config.MEDIA_DIRECTORY);
  throw new Error('The configuration has neither MEDIA_DIRECTORY nor complete S3 settings');
}
