import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import { useStore } from 'zustand';

import { useSession } from '@/contexts/session';
import { storedFileSchema } from '@/domain/files';
import { type InquiryHeading, messageTextSchema } from '@/domain/inquiry';
import type { LocalFile } from '@/services/FilePicker';

const draftSchema = z
  .object({ text: z.string(), image: storedFileSchema.nullable() })
  .catch({ text: '', image: null });
type Draft = z.infer<typeof draftSchema>;

/** The message being written in a thread. It is stored on the phone at each change. */
export function useMessageDraft(inquiryId: string, heading: InquiryHeading) {
  const { draftStore, uploadQueue, writeQueue } = useSession();
  const resource = `messages/${inquiryId}` as const;
  const draft = draftSchema.parse(useStore(draftStore.store, ({ drafts }) => drafts[resource]));
  const readDraft = () => draftSchema.parse(draftStore.store.getState().drafts[resource]);

  function updateDraft(changes: Partial<Draft>) {
    const { text, image } = { ...readDraft(), ...changes };
    if (text === '' && !image) draftStore.removeDraft(resource);
    else draftStore.saveDraft(resource, { text, image });
  }

  function replaceImage(image: Draft['image']) {
    const previousImage = readDraft().image;
    updateDraft({ image });
    if (previousImage) uploadQueue.cancel(previousImage.storageKey);
  }

  /** Reads the store, so that a second press before the next render finds the draft empty. */
  function sendDraft() {
    const { text, image } = readDraft();
    if (!isSendable({ text, image })) return;
    writeQueue.enqueue({
      type: 'sendMessage',
      inquiryId,
      messageId: randomUUID(),
      text: messageTextSchema.parse(text),
      image,
      heading,
      writtenAt: new Date(),
    });
    draftStore.removeDraft(resource);
  }

  return {
    ...draft,
    isTooLong: !messageTextSchema.safeParse(draft.text).success,
    canSend: isSendable(draft),
    setText: (text: string) => updateDraft({ text }),
    /** Starts the upload at once, so that it runs while the user types. */
    attachImage: async (file: LocalFile) =>
      replaceImage(await uploadQueue.add({ ...file, purpose: 'message' })),
    removeImage: () => replaceImage(null),
    sendDraft,
  };
}

function isSendable({ text, image }: Draft): boolean {
  const { success, data } = messageTextSchema.safeParse(text);
  return success && (data !== '' || image !== null);
}
