import * as v from 'valibot';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
import { readPorts } from '../../dev/nodeEnvironment';
import { getLoopbackUrl } from '../../dev/ports';

const DOCUMENTS_PATH = `projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;

const queryResponseSchema = v.array(
  v.object({ document: v.looseObject({ name: v.string() }) }),
);

export interface ScannedDocument {
  path: string;
  /** The path and the fields, as lower-case JSON. */
  content: string;
}

/** Reads every document of every collection, which is slow: reuse the result. */
export async function scanFirestore(): Promise<ScannedDocument[]> {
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
    .map(({ document }) => ({
      path: document.name.slice(DOCUMENTS_PATH.length + 1),
      content: JSON.stringify(document).toLowerCase(),
    }));
}

/** Matches `texts` in any letter case. */
export function findPathsContaining(
  documents: ScannedDocument[],
  texts: string[],
): string[] {
  const lowerCaseTexts = texts.map(text => text.toLowerCase());
  return documents
    .filter(({ content }) =>
      lowerCaseTexts.some(text => content.includes(text)),
    )
    .map(({ path }) => path);
}
