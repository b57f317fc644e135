import type { moderationActions } from '@/domain/actions/moderationActions';
import type { ServerContext } from '@/functions/src/context';
import {
  askQuestion,
  getProductTarget,
  reportInquiry,
  takeDownContent,
} from '@/tests/support/server/moderationFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { createImageContent, uploadFile } from '@/tests/support/server/uploadFactories';
import { createStaff, createUser } from '@/tests/support/server/userFactories';

import type { ActionCases, Refusal } from './ActionCase';
import type { Parties } from './createParties';

export async function createModerationCases(
  context: ServerContext,
  { seller, buyer, staff, sellerAsStaff }: Parties,
): Promise<ActionCases<Exclude<keyof typeof moderationActions, 'reportInquiry'>>> {
  const content = await createImageContent();
  const [addedMember, removedMember, { storageKey: imageKey }] = await Promise.all([
    createUser(context),
    createStaff(context),
    uploadFile(context, buyer, { purpose: 'message', fileName: 'photo.jpg', content }),
  ]);
  const product = await createProduct(context, seller, { type: 'membership' });
  const restoredProduct = await createProduct(context, seller, { type: 'membership' });
  await takeDownContent(context, getProductTarget(restoredProduct));
  const inquiryId = await askQuestion(context, buyer, product, { imageKey });
  const reportId = await reportInquiry(context, buyer, inquiryId);
  const wrongUsers: Refusal = { callers: { sellerAsStaff }, code: 'own-case' };

  return {
    signEvidenceImage: { caller: staff, input: { reportId, imageKey }, wrongUsers },
    dismissReport: { caller: staff, input: { reportId }, wrongUsers },
    findTakedownSubject: { caller: staff, input: { address: seller.handle } },
    takeDownContent: {
      caller: staff,
      input: { target: getProductTarget(product), reason: 'Copied score', reportId: null },
      wrongUsers,
    },
    restoreContent: {
      caller: staff,
      input: { target: getProductTarget(restoredProduct) },
      wrongUsers,
    },
    listStaffMembers: { caller: staff, input: {} },
    addStaffMember: { caller: staff, input: { email: addedMember.email } },
    removeStaffMember: {
      caller: staff,
      input: { email: removedMember.email },
      wrongUsers: { callers: { removedMember }, code: 'own-staff-role' },
    },
  };
}
