import { useTranslation } from '@/contexts/language';
import type { Question } from '@/domain/product';

import { LabeledValue } from './LabeledValue';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';

export function QuestionSection({ questions }: { questions: Question[] }) {
  const { translate } = useTranslation();

  return (
    <>
      <SectionTitle title={translate('review.questions')} />
      <Card className="gap-3">
        {questions.map(({ id, prompt, required }) => (
          <LabeledValue
            key={id}
            label={translate(required ? 'review.required' : 'review.optional')}
            value={prompt}
          />
        ))}
      </Card>
    </>
  );
}
