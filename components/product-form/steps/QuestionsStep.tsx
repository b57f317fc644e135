import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { limits } from '@/domain/limits';

import { AddButton } from '../../ui/AddButton';
import { FieldMessage } from '../../ui/FieldMessage';
import { ListStep } from '../lists/ListStep';
import { QuestionRow } from '../lists/QuestionRow';
import { QuestionSheet } from '../lists/QuestionSheet';
import { useProductFormContext } from '../productFormContext';

export function QuestionsStep() {
  const { translate } = useTranslation();
  const { form, values, submission } = useProductFormContext();
  const [editedId, setEditedId] = useState<string | null>(null);
  const error = submission.getError('questions');
  const isFull = values.questions.length >= limits.maxQuestionCount;

  function addQuestion() {
    const id = randomUUID();
    form.setFieldValue('questions', [...values.questions, { id, prompt: '', required: true }]);
    setEditedId(id);
  }

  return (
    <>
      <ListStep
        field="questions"
        title={translate('productContent.questionsTitle')}
        hint={translate('productContent.questionsHint')}
        items={values.questions}
        getKey={(question) => question.id}
        renderRow={(question, index) => (
          <QuestionRow question={question} index={index} onEdit={setEditedId} />
        )}
      >
        {!isFull && (
          <AddButton
            label={translate('productContent.addQuestion')}
            hasError={error !== undefined}
            onPress={addQuestion}
          />
        )}
        <FieldMessage
          error={error}
          hint={isFull ? translate('validation.too-many-questions') : undefined}
        />
      </ListStep>
      {editedId && <QuestionSheet questionId={editedId} onClose={() => setEditedId(null)} />}
    </>
  );
}
