import { FieldPath, type Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 20;
/** `{createdAt in milliseconds}.{id}` of the last item of the previous page. */
const CURSOR_PATTERN = /^(\d{1,13})\.([A-Za-z0-9][\w-]{0,255})$/;

export interface ResultPage<Item> {
  items: Item[];
  isFirstPage: boolean;
  nextCursor: string | null;
}

/** Reads one page of `query`, newest first. An invalid `cursor` selects the first page. */
export async function readPage<Item extends { id: string; createdAt: Date }>(
  query: Query<Item, Item>,
  cursor = '',
): Promise<ResultPage<Item>> {
  const [, time, id] = CURSOR_PATTERN.exec(cursor) ?? [];
  const orderedQuery = query.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
  const pageQuery = id ? orderedQuery.startAfter(new Date(Number(time)), id) : orderedQuery;
  const { docs } = await pageQuery.limit(PAGE_SIZE + 1).get();

  const items = docs.slice(0, PAGE_SIZE).map((snapshot) => snapshot.data());
  const lastItem = docs.length > PAGE_SIZE ? items.at(-1) : undefined;
  return {
    items,
    isFirstPage: id === undefined,
    nextCursor: lastItem ? `${lastItem.createdAt.getTime()}.${lastItem.id}` : null,
  };
}
