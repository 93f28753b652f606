import { FUNCTIONS_REGION } from './definition';

/** Returns the URL under which each HTTP function is served by its name. */
export function getFunctionsBaseUrl(
  projectId: string,
  emulatorOrigin: string | null,
): string {
  return emulatorOrigin === null
    ? `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`
    : `${emulatorOrigin}/${projectId}/${FUNCTIONS_REGION}`;
}
