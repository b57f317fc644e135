import { useTranslation } from '@/contexts/language';
import { productDraftSchema } from '@/domain/productDraft';

import { ItemSheet } from './ItemSheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { useProductFormContext } from '../productFormContext';

const promptSchema = productDraftSchema.shape.questions.unwrap().element.shape.prompt;

export function QuestionSheet({
  questionId,
  onClose,
}: {
  questionId: string;
  onClose: () => void;
}) {
  const { translate } = useTranslation();
  const { form, values } = useProductFormContext();
  const index = values.questions.findIndex(({ id }) => id === questionId);
  const question = values.questions[index];
  if (!question) return null;
  const isEmpty = question.prompt.trim() === '';

  function closeSheet() {
    onClose();
    if (!isEmpty) return;
    form.setFieldValue('questions', (questions) => questions.filter(({ id }) => id !== questionId));
  }

  return (
    <ItemSheet
      field="questions"
      index={index}
      title={translate('productContent.questionNumber', { number: index + 1 })}
      onClose={closeSheet}
    >
      <form.AppField name={`questions[${index}].prompt`} validators={{ onChange: promptSchema }}>
        {(field) => (
          <field.TextField
            multiline
            autoFocus={isEmpty}
            label={translate('productContent.question')}
            placeholder={translate('productContent.questionPlaceholder')}
          />
        )}
      </form.AppField>
      <SwitchRow
        label={translate('productContent.required')}
        detail={translate('productContent.requiredDetail')}
        isOn={question.required}
        onChange={(isOn) => form.setFieldValue(`questions[${index}].required`, isOn)}
      />
    </ItemSheet>
  );
}
