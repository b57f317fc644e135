/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPolicyUrl } from '@/domain/storefrontUrls';

import type { FormErrorCode, FormValues } from './accountForm';
import { useStorefront } from '../StorefrontEnv';

interface TextFieldProps {
  name: keyof FormValues;
  label: string;
  type: 'text' | 'email' | 'password';
  autocomplete: 'email' | 'nickname' | 'username' | 'current-password' | 'new-password';
  value?: string;
  hint?: string;
  isOptional?: boolean;
  error: FormErrorCode | undefined;
}

export function FormError({ id, code }: { id?: string; code: FormErrorCode }) {
  const { text } = useStorefront();
  const messages: Partial<Record<FormErrorCode, string>> = text.formErrors;
  return (
    <p id={id} class="error" role="alert">
      {messages[code] ?? text.formErrors.invalid}
    </p>
  );
}

export function TextField({ name, label, hint, error, isOptional, ...inputProps }: TextFieldProps) {
  const messageId = `${name}-message`;
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <input
        {...inputProps}
        id={name}
        name={name}
        required={!isOptional}
        autofocus={error !== undefined}
        aria-invalid={error && 'true'}
        aria-describedby={(error ?? hint) && messageId}
      />
      {error && <FormError id={messageId} code={error} />}
      {!error && hint && (
        <p id={messageId} class="detail">
          {hint}
        </p>
      )}
    </div>
  );
}

/** A sentence that links to both policies. They open in a new tab, which keeps the form's input. */
export function PolicyConsent({ prefix, suffix }: { prefix: string; suffix: string }) {
  const { text, baseUrl } = useStorefront();
  const { terms, separator, privacy } = text.account.policyLinks;
  return (
    <span>
      {prefix}
      <a href={getPolicyUrl(baseUrl, 'terms')} target="_blank">
        {terms}
      </a>
      {separator}
      <a href={getPolicyUrl(baseUrl, 'privacy')} target="_blank">
        {privacy}
      </a>
      {suffix}
    </span>
  );
}

export function TermsField({ isChecked, error }: { isChecked: boolean; error?: FormErrorCode }) {
  const { text } = useStorefront();
  return (
    <div>
      <label class="consent row">
        <input type="checkbox" name="hasAcceptedTerms" checked={isChecked} required />
        <PolicyConsent {...text.account.consent} />
      </label>
      {error && <FormError code={error} />}
    </div>
  );
}
