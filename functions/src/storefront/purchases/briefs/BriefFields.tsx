/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Answer, BriefCheck } from '@/domain/brief';
import type { PublishedProduct } from '@/domain/product';

import { BUY_FORM_ID } from '../../products/BuyBar';
import { useStorefront } from '../../StorefrontEnv';

function QuestionInputs({ questionId, prompt }: Omit<Answer, 'text'>) {
  return (
    <>
      <input type="hidden" name="questionId[]" value={questionId} />
      <input type="hidden" name="prompt[]" value={prompt} />
    </>
  );
}

/** Makes a form submit the answers that its page shows, whatever another tab saves meanwhile. */
export function HiddenAnswers({ answers }: { answers: Answer[] }) {
  return (
    <>
      {answers.map(({ questionId, prompt, text }) => (
        <>
          <QuestionInputs questionId={questionId} prompt={prompt} />
          <input type="hidden" name="answer[]" value={text} />
        </>
      ))}
    </>
  );
}

/** The fields have no `maxlength`, with which a browser cuts pasted text off without a message. */
export function BriefFields({ product, brief }: { product: PublishedProduct; brief?: BriefCheck }) {
  const { text, urls } = useStorefront();
  return (
    <form id={BUY_FORM_ID} class="fields" method="post" action={urls.getBriefUrl(product.id)}>
      {product.questions.map(({ id, prompt, required }, index) => {
        const answerText = brief?.answers[index]?.text ?? '';
        const error = brief?.errors[index];
        const fieldId = `answer-${index}`;
        return (
          <div class="question">
            <QuestionInputs questionId={id} prompt={prompt} />
            <label for={fieldId}>
              {prompt} {!required && <span class="detail">{text.brief.optional}</span>}
            </label>
            <textarea
              id={fieldId}
              name="answer[]"
              rows={3}
              required={required}
              aria-invalid={error ? 'true' : undefined}
              aria-describedby={error ? `${fieldId}-error` : undefined}
            >
              {answerText}
            </textarea>
            {error && (
              <p id={`${fieldId}-error`} class="error">
                {text.brief[error](answerText.length)}
              </p>
            )}
          </div>
        );
      })}
    </form>
  );
}
