import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readJsonFile, type StorageServices } from '../readJsonFile';
import type { Resource } from '../write-queue/queuedWrites';

const draftFileSchema = z.object({
  version: z.literal(1),
  drafts: z.record(z.string(), z.unknown()),
});

/** A form that calls an action directly edits no resource of the write queue. */
export type DraftKey = Resource | `${'delivery' | 'refund-request'}/${string}`;

/** Keeps what is typed in a form and not saved yet, by the resource that the form edits. */
export interface DraftStore {
  /** The form parses its own value, which is JSON. */
  store: StoreApi<{ drafts: Record<string, unknown> }>;
  saveDraft: (resource: DraftKey, values: object) => void;
  removeDraft: (resource: DraftKey) => void;
  /** Stops storing. Resolves when the last storage write has finished. */
  stop: () => Promise<void>;
}

export async function openDraftStore(services: StorageServices, path: string): Promise<DraftStore> {
  const file = await readJsonFile(services, path, draftFileSchema);
  const store = createStore(() => ({ drafts: file?.drafts ?? {} }));
  let lastWrite = Promise.resolve();

  const unsubscribe = store.subscribe(({ drafts }) => {
    const text = JSON.stringify({ version: 1, drafts });
    lastWrite = services.fileStorage
      .writeText(path, text)
      .catch(services.crashReporter.reportError);
  });

  return {
    store,
    saveDraft(resource, values) {
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [resource]: values } }));
    },
    removeDraft(resource) {
      const entries = Object.entries(store.getState().drafts).filter(([key]) => key !== resource);
      store.setState({ drafts: Object.fromEntries(entries) });
    },
    async stop() {
      unsubscribe();
      await lastWrite;
    },
  };
}
