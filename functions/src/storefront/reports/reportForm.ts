import * as z from 'zod';

import { getPageTitle } from '@/domain/page';
import type { PublishedProduct } from '@/domain/product';
import type { PublishedPage } from '@/domain/publishedPage';
import type { webReportInputSchema } from '@/domain/report';

import type { ServerContext } from '../../context';
import { getModerationCollections } from '../../moderation/collections';
import type { Catalog } from '../catalog/createCatalog';
import { textAreaValueSchema } from '../components/TextArea';

/** The raw values of the form. A missing field reads as empty. */
export const reportValuesSchema = z.object({
  category: z.string().catch(''),
  details: textAreaValueSchema,
  email: z.string().catch(''),
});
export type ReportValues = z.infer<typeof reportValuesSchema>;

export interface ReportedContent {
  sellerPage: PublishedPage;
  /** Absent in a report of the page. */
  product?: PublishedProduct;
}

/** Follows a changed handle, so that a change does not void a form that is already open. */
export async function findReportedContent(
  catalog: Catalog,
  { handle, productId }: { handle: string; productId?: string },
): Promise<ReportedContent | undefined> {
  const address = await catalog.findAddress(handle);
  if (!address) return undefined;
  const sellerPage =
    'page' in address ? address.page : await catalog.findPage(address.currentHandle);
  if (!sellerPage) return undefined;
  if (productId === undefined) return { sellerPage };

  const product = await catalog.findProduct(productId);
  return product?.ownerId === sellerPage.ownerId ? { sellerPage, product } : undefined;
}

export async function createWebReport(
  { clock, firestore }: ServerContext,
  { sellerPage, product }: ReportedContent,
  { category, details, email }: z.infer<typeof webReportInputSchema>,
): Promise<void> {
  const reference = getModerationCollections(firestore).reports.doc();
  await reference.create({
    id: reference.id,
    kind: product ? 'product' : 'page',
    category,
    details,
    reportedUserId: sellerPage.ownerId,
    reportedName: getPageTitle(sellerPage),
    handle: sellerPage.handle,
    product: product ? { id: product.id, title: product.title } : null,
    reporter: null,
    reporterEmail: email,
    status: 'open',
    decision: null,
    createdAt: clock.getCurrentTime(),
  });
}
