import { hasAssets, type ProductType } from '@/domain/product';
import type { FormProblem } from '@/hooks/products/listFormProblems';
import type { MessageKey } from '@/i18n/createTranslator';

export const FORM_STEPS = ['type', 'details', 'content'] as const;
export type FormStep = (typeof FORM_STEPS)[number];

const FIELD_STEPS: Record<FormProblem['field'], FormStep> = {
  type: 'type',
  title: 'details',
  descriptionHtml: 'details',
  price: 'details',
  coverKey: 'details',
  previewKeys: 'details',
  videoUrl: 'details',
  assets: 'content',
  questions: 'content',
  slots: 'content',
  noticeMinutes: 'content',
  meetingDetails: 'content',
  isStampEnabled: 'content',
};

export function getFieldStep(field: FormProblem['field']): FormStep {
  return FIELD_STEPS[field];
}

export function getStepNameKey(step: FormStep, type: ProductType): MessageKey {
  if (step !== 'content') return `productForm.${step}Step`;
  if (type === 'lecture') return 'productForm.lessonsStep';
  if (hasAssets(type)) return 'productForm.filesStep';
  if (type === 'booking') return 'productForm.scheduleStep';
  return type === 'membership' ? 'productForm.termsStep' : 'productForm.questionsStep';
}

export function getFieldNameKey(field: FormProblem['field'], type: ProductType): MessageKey {
  const isWholeStep = field === 'type' || field === 'assets' || field === 'questions';
  if (isWholeStep) return getStepNameKey(getFieldStep(field), type);
  return field === 'noticeMinutes' ? 'slots.notice' : `productForm.${field}`;
}
