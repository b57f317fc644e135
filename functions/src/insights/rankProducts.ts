import type { Firestore } from 'firebase-admin/firestore';

import type { Insights } from '@/domain/insights';

import type { DayRollup } from './collections';
import { getTrafficTotals, mergeCounts } from './counts';
import { getCollections } from '../firestore/collections';
import { findDocuments } from '../firestore/findDocuments';

const MAX_LISTED_PRODUCT_COUNT = 100;

type ProductField = 'viewsByProduct' | 'ordersByProduct' | 'renewalsByProduct';

function createCountReader(days: DayRollup[]) {
  const mergeField = (field: ProductField) => mergeCounts(days.map((day) => day[field]));
  const views = mergeField('viewsByProduct');
  const orders = mergeField('ordersByProduct');
  const renewals = mergeField('renewalsByProduct');
  return (productId: string) => ({
    viewCount: views.get(productId) ?? 0,
    orderCount: orders.get(productId) ?? 0,
    renewalCount: renewals.get(productId) ?? 0,
  });
}

/** Orders from before the first counted visit have no views, and would inflate a conversion rate. */
function listCountedDays(days: DayRollup[]): DayRollup[] {
  const firstIndex = days.findIndex(
    (day) => getTrafficTotals(day).visitCount > 0 || Object.keys(day.viewsByProduct).length > 0,
  );
  return firstIndex === -1 ? [] : days.slice(firstIndex);
}

function listProductFigures(days: DayRollup[]) {
  const readCounts = createCountReader(days);
  const readConversionCounts = createCountReader(listCountedDays(days));
  const productIds = new Set(
    days.flatMap((day) => Object.keys({ ...day.viewsByProduct, ...day.ordersByProduct })),
  );
  return [...productIds].map((productId) => {
    const { viewCount, orderCount, renewalCount } = readConversionCounts(productId);
    // A buyer whose browser blocks the script orders without a view.
    const conversionCount = Math.min(orderCount - renewalCount, viewCount);
    const conversionRate = viewCount === 0 ? null : conversionCount / viewCount;
    return { productId, ...readCounts(productId), conversionRate };
  });
}

/** `days` are in order. A deleted product is left out: it had views, but never an order. */
export async function rankProducts(
  firestore: Firestore,
  days: DayRollup[],
): Promise<Pick<Insights, 'products' | 'omittedProductCount'>> {
  const allFigures = listProductFigures(days).sort(
    (a, b) => b.orderCount - a.orderCount || b.viewCount - a.viewCount,
  );
  const listedFigures = allFigures.slice(0, MAX_LISTED_PRODUCT_COUNT);
  const { publishedProducts } = getCollections(firestore);
  const references = listedFigures.map(({ productId }) => publishedProducts.doc(productId));
  const approvedCopies = await firestore.runTransaction(
    (transaction) => findDocuments(transaction, references),
    { readOnly: true },
  );
  return {
    products: listedFigures.flatMap((figures) => {
      const product = approvedCopies.find(({ id }) => id === figures.productId);
      if (!product) return [];
      return { ...figures, title: product.title, type: product.type, coverKey: product.coverKey };
    }),
    omittedProductCount: allFigures.length - listedFigures.length,
  };
}
