import { revalidateLogic } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as z from 'zod';
import { useStore } from 'zustand';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { storedFileSchema } from '@/domain/files';
import { limits } from '@/domain/limits';
import type { Order } from '@/domain/order';
import { deliveryDraftSchema } from '@/domain/orderInputs';
import { useFileImport } from '@/hooks/media/useFileImport';
import { getDeliveryDraftKey } from '@/hooks/orders/useDeliveryDraftCleanup';
import { useFormDraft } from '@/hooks/queries/useFormDraft';
import { filterUploads } from '@/services/media/queuedUploads';
import { toast } from '@/services/toast';

import { useAppForm } from '../ui/useAppForm';

const valuesSchema = z.object({ note: z.string(), files: z.array(storedFileSchema) });
type DeliveryValues = z.infer<typeof valuesSchema>;

const formSchema = deliveryDraftSchema.extend({ files: z.custom<DeliveryValues['files']>() });
const EMPTY_VALUES: DeliveryValues = { note: '', files: [] };

export function useDeliveryForm({ id: orderId, buyerName }: Order) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const { uploadQueue } = useSession();

  // `useDeliveryDraftCleanup` removes the draft once the order has its new status.
  const submission = useMutation({
    mutationFn: (values: DeliveryValues) =>
      dispatchAction('markOrderDelivered', { orderId, ...deliveryDraftSchema.parse(values) }),
    onSuccess() {
      void notificationAsync(NotificationFeedbackType.Success);
      toast.success(translate('orderActions.delivered', { buyer: buyerName }));
    },
  });
  const form = useAppForm({
    defaultValues: EMPTY_VALUES,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) => submission.mutate(value),
  });
  const { values } = useFormDraft({
    form,
    resource: getDeliveryDraftKey(orderId),
    schema: valuesSchema,
    savedValues: EMPTY_VALUES,
  });
  const fileImport = useFileImport({
    availableCount: limits.maxAttachmentCount - values.files.length,
    limitCode: 'too-many-attachments',
    onAdded: (file) => form.setFieldValue('files', (files) => [...files, file]),
  });
  const storageKeys = values.files.map(({ storageKey }) => storageKey);
  const unfinishedUploadCount = useStore(
    uploadQueue.store,
    ({ uploads }) => filterUploads(uploads, storageKeys).length,
  );

  return { form, fileImport, submission, unfinishedUploadCount };
}
