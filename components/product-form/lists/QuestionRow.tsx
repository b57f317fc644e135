import { useTranslation } from '@/contexts/language';
import type { Question } from '@/domain/product';

import { useReorderProps } from './reordering';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { IconRow } from '../../ui/IconRow';
import { ScalePressable } from '../../ui/ScalePressable';
import { insertItem } from '../insertItem';
import { useFormActions } from '../productFormContext';

interface QuestionRowProps {
  question: Question;
  index: number;
  onEdit: (questionId: string) => void;
}

export function QuestionRow({ question, index, onEdit }: QuestionRowProps) {
  const { translate } = useTranslation();
  const { form, showUndoToast } = useFormActions();
  const reorderProps = useReorderProps('questions', index);
  const prompt = question.prompt.trim() || translate('productContent.emptyQuestion');

  function removeQuestion() {
    form.setFieldValue('questions', (questions) =>
      questions.filter(({ id }) => id !== question.id),
    );
    showUndoToast(translate('productContent.questionRemoved'), () =>
      form.setFieldValue('questions', (questions) => insertItem(questions, index, question)),
    );
  }

  return (
    <Card isDense className="flex-row items-center gap-2">
      <ScalePressable
        {...reorderProps}
        onPress={() => onEdit(question.id)}
        className="min-h-11 flex-1 justify-center"
      >
        <IconRow
          icon="chatbubble-ellipses-outline"
          tone={question.required ? 'accent' : 'neutral'}
          title={`${index + 1}. ${prompt}`}
          detail={translate(
            question.required ? 'productContent.required' : 'productContent.optional',
          )}
        />
      </ScalePressable>
      <IconButton
        icon="trash-outline"
        label={translate('productContent.removeQuestion', { number: index + 1 })}
        onPress={removeQuestion}
      />
    </Card>
  );
}
