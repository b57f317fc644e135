import { doc, serverTimestamp, updateDoc, type WriteBatch, writeBatch } from 'firebase/firestore';

import { type Actor, getClient, getDecision, getReference } from './rulesEnvironment';

// Each function writes as the app does, and resolves to the decision of the rules.

export function updateFields(actor: Actor, path: string, fields: object) {
  return getDecision(updateDoc(getReference(actor, path), fields));
}

export function updatePage(actor: Actor, fields: object, pageId = 'seller') {
  return updateFields(actor, `pages/${pageId}`, { updatedAt: serverTimestamp(), ...fields });
}

function createPageBatch(actor: Actor, pageId: string): WriteBatch {
  const client = getClient(actor);
  return writeBatch(client).update(doc(client, 'pages', pageId), { updatedAt: serverTimestamp() });
}

export function setBlock(
  actor: Actor,
  block: object,
  { pageId = 'seller', blockId = 'block' } = {},
) {
  const reference = getReference(actor, `pages/${pageId}/blocks/${blockId}`);
  return getDecision(createPageBatch(actor, pageId).set(reference, block).commit());
}

export function deleteBlock(actor: Actor, { pageId = 'seller', blockId = 'shop' } = {}) {
  const reference = getReference(actor, `pages/${pageId}/blocks/${blockId}`);
  return getDecision(createPageBatch(actor, pageId).delete(reference).commit());
}
