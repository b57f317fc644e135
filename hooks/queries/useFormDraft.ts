import { type AnyFormApi, evaluate, useSelector } from '@tanstack/react-form';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import type * as z from 'zod';

import { useSession } from '@/contexts/session';
import type { DraftKey } from '@/services/account/openDraftStore';

interface FormDraftOptions<Values> {
  form: Pick<AnyFormApi, 'store' | 'setFieldValue'>;
  resource: DraftKey;
  /** The shape of the values as typed. It must accept invalid input, which is also stored. */
  schema: z.ZodObject;
  /** The server's values with the queued writes applied. Also the form's `defaultValues`. */
  savedValues: Values;
  /** Removes the differences that saving would remove, such as surrounding spaces. */
  normalizeValues?: (values: Values) => Values;
}

function listChangedFields<Values extends object>(values: Values, baseValues: Values) {
  const fields = Object.keys(values) as (keyof Values & string)[];
  return fields.filter((field) => !evaluate(values[field], baseValues[field]));
}

function pickFields<Values>(values: Values, fields: (keyof Values & string)[]) {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

/**
 * Stores each field that is edited in `form` on the phone, and restores it when the form reopens.
 * The other fields follow `savedValues`, so a draft never reverts a change made elsewhere.
 */
export function useFormDraft<Values extends object>(options: FormDraftOptions<Values>) {
  const { form, resource, schema, savedValues, normalizeValues = (same: Values) => same } = options;
  const { draftStore } = useSession();
  const values = useSelector(form.store, (state) => state.values as Values);
  const [discardCount, setDiscardCount] = useState(0);
  const getValues = () => form.store.state.values as Values;
  const removeDraft = () => draftStore.removeDraft(resource);

  function readEdits() {
    const storedDraft = draftStore.store.getState().drafts[resource];
    return (schema.partial().safeParse(storedDraft).data ?? {}) as Partial<Values>;
  }

  function listUnsavedFields(editedValues: Values) {
    return listChangedFields(normalizeValues(editedValues), normalizeValues(savedValues));
  }

  const connectForm = useEffectEvent(() => {
    const restoredValues = { ...savedValues, ...readEdits() };
    for (const field of listChangedFields(restoredValues, getValues())) {
      form.setFieldValue(field, restoredValues[field]);
    }
    let lastValues = getValues();
    return form.store.subscribe(() => {
      const changedFields = listChangedFields(getValues(), lastValues);
      if (changedFields.length === 0) return;
      lastValues = getValues();
      draftStore.saveDraft(resource, { ...readEdits(), ...pickFields(lastValues, changedFields) });
    }).unsubscribe;
  });
  const savedValuesHash = hashKey([savedValues]);
  useLayoutEffect(() => connectForm(), [savedValuesHash, discardCount]);

  const removeSavedEdits = useEffectEvent(() => {
    const editedValues = { ...savedValues, ...readEdits() };
    const fields = listUnsavedFields(editedValues);
    if (fields.length > 0) draftStore.saveDraft(resource, pickFields(editedValues, fields));
    else removeDraft();
  });
  useEffect(() => () => removeSavedEdits(), []);

  return {
    values,
    unsavedFields: listUnsavedFields(values),
    /** Call it after queueing the save. */
    removeDraft,
    /** Resets the form to `savedValues`. */
    discardEdits: () => {
      removeDraft();
      setDiscardCount((count) => count + 1);
    },
  };
}
