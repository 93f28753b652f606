import type { CatalogRecord } from '../catalog';
import type { FoodIndex } from './FoodIndex';
import type { Interpretation } from './interpretQuery';
import { scoreRecord } from './scoreRecord';

export interface ScoredRecord {
  record: CatalogRecord;
  score: number;
}

/** Bounds the scoring work for a query that matches thousands of foods. */
const CANDIDATE_LIMIT = 200;

function findCandidates(
  index: FoodIndex,
  { words, requiredPhrase }: Interpretation,
): CatalogRecord[] {
  const termGroups = words.map(word => Array.from(word.keys()));
  return index
    .findRecords(termGroups, CANDIDATE_LIMIT)
    .filter(
      record =>
        record.nameTerms.includes(requiredPhrase) ||
        record.brandTerms.includes(requiredPhrase) ||
        record.keywordTerms.includes(requiredPhrase),
    );
}

/** The records that match any of `interpretations`, most relevant first. */
export function rankRecords(
  index: FoodIndex,
  interpretations: Interpretation[],
): ScoredRecord[] {
  const scores = new Map<CatalogRecord, number>();
  for (const interpretation of interpretations) {
    for (const record of findCandidates(index, interpretation)) {
      const score = scoreRecord(record, interpretation);
      scores.set(record, Math.max(score, scores.get(record) ?? score));
    }
  }
  return Array.from(scores, ([record, score]) => ({ record, score })).sort(
    (first, second) => second.score - first.score,
  );
}
