import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { actions, type ActionName } from '@/domain/actions';
import { getStorageKey } from '@/domain/files';
import type { DispatchAction } from '@/services/DispatchAction';

const UPLOADER_ID = 'creator';
const PART_BYTES = 4;

/** `stall` never responds. */
type PutOutcome = 'store' | 'disconnect' | 'expired' | 'stall';

/** An object store on a loopback port with parts of 4 bytes, and the upload actions over it. */
export async function startUploadServer() {
  const parts = new Map<number, Buffer>();
  const receivedOffsets: number[] = [];
  const calls: { action: ActionName; input: unknown }[] = [];
  const outcomesByOffset = new Map<number, PutOutcome[]>();
  let upload = { storageKey: '', fileName: '', bytes: 0 };

  const server = createServer((request, response) => {
    const offset = Number(request.url?.slice(1));
    const outcome = outcomesByOffset.get(offset)?.shift() ?? 'store';
    receivedOffsets.push(offset);
    if (outcome === 'disconnect') request.socket.destroy();
    if (outcome === 'expired') response.writeHead(403).end();
    if (outcome !== 'store') return;
    void buffer(request).then((content) => {
      parts.set(offset, content);
      response.end();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  function listMissingParts() {
    return Array.from(
      { length: Math.ceil(upload.bytes / PART_BYTES) },
      (_, index) => index * PART_BYTES,
    )
      .filter((offset) => !parts.has(offset))
      .map((offset) => ({
        url: `${baseUrl}/${offset}`,
        offset,
        bytes: Math.min(PART_BYTES, upload.bytes - offset),
      }));
  }

  function handleAction(action: ActionName, input: unknown): unknown {
    calls.push({ action, input });
    if (action === 'createUpload') {
      const { uploadId, purpose, fileName, bytes } = actions.createUpload.input.parse(input);
      upload = { storageKey: getStorageKey(purpose, UPLOADER_ID, uploadId), fileName, bytes };
    }
    if (action === 'signMissingParts') return { parts: listMissingParts() };
    return action === 'completeUpload' ? upload : null;
  }

  return {
    dispatchAction: ((action, input) =>
      Promise.resolve(handleAction(action, input))) as DispatchAction,
    calls,
    listReceivedOffsets: () => receivedOffsets.toSorted((left, right) => left - right),
    /** Sets the outcomes of the next PUT requests of one part. Later requests are stored. */
    queueOutcomes: (offset: number, outcomes: PutOutcome[]) =>
      outcomesByOffset.set(offset, outcomes),
    waitForPut: () => once(server, 'request'),
    getContent: () =>
      [...parts]
        .sort(([left], [right]) => left - right)
        .map(([, content]) => content.toString())
        .join(''),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
