/**
 * Replaces every URL in `text`, whatever its scheme: a web URL or an app link can hold a media grant
 * or a link token, and a file URL a build's title.
 */
export function redactUrls(text: string): string {
  return text.replace(/\b[a-z][a-z\d+.-]*:\/\/\S+/gi, '[URL]');
}
