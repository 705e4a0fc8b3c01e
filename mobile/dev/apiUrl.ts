const DEV_API_PORT = 3000;

/** Defaults to the dev server on the machine that runs Metro. */
export function getDevApiUrl(metroHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL || `http://${metroHostname}:${DEV_API_PORT}`;
}
