import type { Caller } from '@/functions/src/actions/runAction';
import type { ObjectStore } from '@/functions/src/adapters/ObjectStore';
import { callAction } from '@/tests/support/server/callAction';
import { extractPdfText } from '@/tests/support/server/extractPdfText';

import { createOrder } from '../orders/createOrder';

/** A paid order of a product that has one PDF and, by default, has stamps on. */
export async function createStampedOrder({ isStampEnabled = true } = {}) {
  const order = await createOrder({ isStampEnabled });
  const { context, buyer, product } = order;
  const storageKey = product.assetKeys[0]!;
  const putObject = jest.fn<Promise<void>, Parameters<ObjectStore['putObject']>>((...request) =>
    context.objectStore.putObject(...request),
  );
  const spiedContext = { ...context, objectStore: { ...context.objectStore, putObject } };

  function signDownload(caller: Caller = buyer, key = storageKey) {
    return callAction(spiedContext, caller, 'signDownloadUrl', { storageKey: key });
  }

  async function downloadFile(...request: Parameters<typeof signDownload>) {
    const { url } = await signDownload(...request);
    return Buffer.from(await (await fetch(url)).arrayBuffer());
  }

  return {
    ...order,
    putObject,
    signDownload,
    downloadFile,
    downloadText: async (caller?: Caller) =>
      (await extractPdfText(await downloadFile(caller)))[0]?.text,
  };
}
