import type { Request } from '@playwright/test';
import { indexes } from '../../../../firestore.indexes.json';

interface Filter {
  fieldFilter?: { field: { fieldPath: string } };
  compositeFilter?: { filters: Filter[] };
}

interface StructuredQuery {
  from: { collectionId: string }[];
  where?: Filter;
  orderBy: { field: { fieldPath: string }; direction: string }[];
}

function formatIndex(
  collectionId: string | undefined,
  filterFields: string[],
  sortField: string | undefined,
  direction: string | undefined,
): string {
  return `${collectionId}: ${filterFields.toSorted().join(', ')} by ${sortField} ${direction}`;
}

const DECLARED_INDEXES = indexes.map(({ collectionGroup, fields }) =>
  formatIndex(
    collectionGroup,
    fields.slice(0, -1).map(field => field.fieldPath),
    fields.at(-1)?.fieldPath,
    fields.at(-1)?.order,
  ),
);

function parseQueries(request: Request): StructuredQuery[] {
  const parameters = [
    ...new URLSearchParams(request.postData() ?? '').values(),
  ];
  return parameters
    .filter(json => json.includes('"structuredQuery"'))
    .map(json => JSON.parse(json).addTarget.query.structuredQuery);
}

function listRequiredIndexes({
  from,
  where,
  orderBy: [sort],
}: StructuredQuery): string[] {
  const sortField = sort?.field.fieldPath;
  const filterFields = (where?.compositeFilter?.filters ?? [where])
    .flatMap(filter => filter?.fieldFilter?.field.fieldPath ?? [])
    .filter(fieldPath => fieldPath !== sortField);
  const usesAutomaticIndexes =
    filterFields.length === 0 || sortField === '__name__';
  return usesAutomaticIndexes
    ? []
    : [
        formatIndex(
          from[0]?.collectionId,
          filterFields,
          sortField,
          sort?.direction,
        ),
      ];
}

/** The emulator runs any query, while production refuses one without its composite index. */
export function findMissingIndexes(requests: Request[]): string[] {
  const queries = requests
    .filter(request => request.url().includes('/Listen/channel'))
    .flatMap(parseQueries);
  if (queries.length === 0) {
    throw new Error('requests contains no Firestore query');
  }
  return queries
    .flatMap(listRequiredIndexes)
    .filter(index => !DECLARED_INDEXES.includes(index));
}
