/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import * as z from 'zod';

/** A browser submits each line break of a textarea as CRLF. A missing field reads as empty. */
export const textAreaValueSchema = z
  .string()
  .transform((text) => text.replaceAll('\r\n', '\n'))
  .catch('');

interface TextAreaProps {
  name: string;
  label: string;
  value: string;
  hint: string;
  error: string | undefined;
  isRequired?: boolean;
}

/** Needs `briefStyles`. It has no `maxlength`, with which a browser cuts pasted text off. */
export function TextArea({ name, label, value, hint, error, isRequired }: TextAreaProps) {
  const messageId = `${name}-message`;
  return (
    <div class="question">
      <label for={name}>{label}</label>
      <textarea
        id={name}
        name={name}
        rows={4}
        required={isRequired}
        autofocus={error !== undefined}
        aria-invalid={error && 'true'}
        aria-describedby={messageId}
      >
        {value}
      </textarea>
      <p id={messageId} class={error ? 'error' : 'detail'} role={error && 'alert'}>
        {error ?? hint}
      </p>
    </div>
  );
}
