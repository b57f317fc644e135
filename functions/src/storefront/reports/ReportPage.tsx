/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { reportCategorySchema } from '@/domain/report';

import type { ReportedContent, ReportValues } from './reportForm';
import { TextField } from '../accounts/FormFields';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { ProductSummary } from '../components/ProductSummary';
import { SendFailureAlert } from '../components/SendFailureAlert';
import { TextArea } from '../components/TextArea';
import type { FieldErrors } from '../getFieldErrors';
import { briefStyles } from '../purchases/briefs/briefStyles';
import { useStorefront } from '../StorefrontEnv';
import type { SendFailure } from '../text/englishMessageText';

const reportStyles = `
fieldset{min-width:0;padding:0;border:0}
legend,.fields .field>label{padding:0;font-size:.9375rem;font-weight:600;color:inherit}
.choices{margin:6px 0;padding:2px 16px}
.choices label{min-height:48px;font-size:.9375rem;cursor:pointer}
.choices label+label{border-top:1px solid var(--border)}`;

interface ReportPageProps extends ReportedContent {
  values: ReportValues;
  errors?: FieldErrors<keyof ReportValues>;
  failure?: SendFailure;
}

function CategoryField({ value, isInvalid }: { value: string; isInvalid: boolean }) {
  const { text } = useStorefront();
  return (
    <fieldset>
      <legend>{text.report.category}</legend>
      <div class="card choices">
        {reportCategorySchema.options.map((category) => (
          <label class="consent row">
            <input
              type="radio"
              name="category"
              value={category}
              checked={category === value}
              required
            />
            {text.report.categories[category]}
          </label>
        ))}
      </div>
      {isInvalid && (
        <p class="error" role="alert">
          {text.report.categoryRequired}
        </p>
      )}
    </fieldset>
  );
}

/** It has the platform's theme and footer, because the visitor writes to staff, not the creator. */
export function ReportPage({ sellerPage, product, values, errors = {}, failure }: ReportPageProps) {
  const { text, urls } = useStorefront();
  const title = product ? text.report.productTitle : text.report.pageTitle;
  const detailsError =
    errors.details === 'details-required'
      ? text.report.detailsRequired
      : text.report.detailsTooLong(values.details.trim().length);
  return (
    <HtmlDocument title={title} styles={[briefStyles, reportStyles]}>
      <div class="stack">
        <IdentityLink sellerPage={sellerPage} />
        {product && (
          <div class="card summary row">
            <ProductSummary {...product} />
          </div>
        )}
        <header>
          <h1>{title}</h1>
          <p class="muted">{text.report.subtitle}</p>
        </header>
        {failure && <SendFailureAlert failure={failure} />}
        <form
          class="fields"
          method="post"
          action={urls.getReportUrl(sellerPage.handle, product?.id)}
        >
          <CategoryField value={values.category} isInvalid={errors.category !== undefined} />
          <TextArea
            name="details"
            label={text.report.details}
            value={values.details}
            hint={text.report.detailsHint}
            error={errors.details && detailsError}
          />
          <TextField
            name="email"
            label={text.report.email}
            type="email"
            autocomplete="email"
            isOptional
            value={values.email}
            hint={text.report.emailHint}
            error={errors.email}
          />
          <button class="button">{text.report.submit}</button>
        </form>
      </div>
    </HtmlDocument>
  );
}
