import * as z from 'zod';

import { LOOPBACK_HOST, ports } from '@/dev/addresses';
import indexConfig from '@/firestore.indexes.json';

/**
 * Fields that queries only ever compare for equality. Firestore serves a query on these by merging
 * single-field indexes, but the emulator reports it like a query with an ascending order.
 */
const EQUALITY_FIELDS = [
  'avatarKey',
  'buyerId',
  'code',
  'coverKey',
  'id',
  'inquiryId',
  'isRead',
  'isVisible',
  'kind',
  'ownerId',
  'productId',
  'productType',
  'purpose',
  'recipientId',
  'refund.status',
  'sellerId',
  'status',
];

const indexFieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});

const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(indexFieldSchema),
});
type Index = z.infer<typeof indexSchema>;

const indexUsageSchema = z.object({
  reports: z
    .array(
      z.object({ index: indexSchema.omit({ collectionGroup: true }).extend({ name: z.string() }) }),
    )
    .default([]),
});

async function fetchUsedIndexes(projectId: string): Promise<Index[]> {
  const projectUrl = `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}`;
  const url = `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);

  return indexUsageSchema.parse(await response.json()).reports.map(({ index }) => ({
    collectionGroup: /collectionGroups\/([^/]+)/.exec(index.name)?.[1] ?? index.name,
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

function isEqualityOnly({ fields }: Index): boolean {
  return fields.every(
    ({ fieldPath, order }) => order === 'ASCENDING' && EQUALITY_FIELDS.includes(fieldPath),
  );
}

/** Parsing fixes the order of the keys, so that equal indexes have equal text. */
function formatIndex(index: Index): string {
  return JSON.stringify(indexSchema.parse(index));
}

function listDeclaredIndexes(): Index[] {
  const singleFieldIndexes = indexConfig.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  return [...indexConfig.indexes, ...singleFieldIndexes];
}

/** Lists the indexes that the queries executed in `projectIds` need and that are not declared. */
export async function listMissingIndexes(projectIds: string[]): Promise<string[]> {
  const usedIndexes: Index[] = [];
  for (const projectId of projectIds) usedIndexes.push(...(await fetchUsedIndexes(projectId)));

  const declaredIndexes = listDeclaredIndexes().map(formatIndex);
  const neededIndexes = new Set(
    usedIndexes.filter((index) => !isEqualityOnly(index)).map(formatIndex),
  );
  return [...neededIndexes].filter((index) => !declaredIndexes.includes(index));
}
