import { Hono } from 'hono';

import { createObjectRoutes } from './createObjectRoutes';
import { createUploadRoutes } from './createUploadRoutes';
import { createStorePaths } from './diskFiles';
import { requireSignature } from './signedUrls';

export function createObjectStoreRoutes({ dataDirectory }: { dataDirectory: string }) {
  const paths = createStorePaths(dataDirectory);
  return new Hono()
    .use(requireSignature)
    .route('/uploads', createUploadRoutes(paths))
    .route('/objects', createObjectRoutes(paths));
}
