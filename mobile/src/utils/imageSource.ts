/** The query of a media URL holds an access grant that changes; the path identifies the bytes. */
export function createImageSource(url: string): { uri: string; cacheKey: string } {
  return { uri: url, cacheKey: url.replace(/\?.*/, '') };
}
