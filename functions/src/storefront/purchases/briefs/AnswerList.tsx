/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Answer } from '@/domain/brief';

import { useStorefront } from '../../StorefrontEnv';

export function AnswerList({ answers }: { answers: Answer[] }) {
  const { text } = useStorefront();
  return (
    <dl class="list verbatim">
      {answers.map((answer) => (
        <div>
          <dt class="detail">{answer.prompt}</dt>
          {answer.text ? <dd>{answer.text}</dd> : <dd class="muted">{text.brief.skipped}</dd>}
        </div>
      ))}
    </dl>
  );
}
