import * as v from 'valibot';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
import { readPorts } from '../../dev/nodeEnvironment';
import { getLoopbackUrl } from '../../dev/ports';

const DOCUMENTS_PATH = `projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;

const queryResponseSchema = v.array(
  v.object({ document: v.looseObject({ name: v.string() }) }),
);

/**
 * Returns the path of every document, in any collection, whose path or fields
 * contain one of `texts` in any letter case.
 */
export async function findDocumentsContaining(
  texts: string[],
): Promise<string[]> {
  // Only the REST API offers a query without a collection id.
  const origin = getLoopbackUrl(readPorts().firestore);
  const response = await fetch(`${origin}/v1/${DOCUMENTS_PATH}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({
      structuredQuery: { from: [{ allDescendants: true }] },
    }),
  });
  return v
    .parse(queryResponseSchema, await response.json())
    .filter(({ document }) => {
      const content = JSON.stringify(document).toLowerCase();
      return texts.some(text => content.includes(text.toLowerCase()));
    })
    .map(({ document }) => document.name.slice(DOCUMENTS_PATH.length + 1));
}
