/** Replaces every web URL and app link in `text`: they can hold a media grant or a link token. */
export function redactUrls(text: string): string {
  return text.replace(/\b(?:https?|brickorbit):\/\/\S+/gi, '[URL]');
}
