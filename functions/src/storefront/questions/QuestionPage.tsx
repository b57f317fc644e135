/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPageTitle } from '@/domain/page';
import { getProductUrl } from '@/domain/storefrontUrls';

import type { Listing } from '../catalog/createCatalog';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { ProductSummary } from '../components/ProductSummary';
import { SendFailureAlert } from '../components/SendFailureAlert';
import { SentPage } from '../components/SentPage';
import { StoreLinks } from '../components/StoreLinks';
import { TextArea } from '../components/TextArea';
import { getQuestionPath } from '../createStorefrontUrls';
import { AccountCard } from '../purchases/AccountCard';
import { briefStyles } from '../purchases/briefs/briefStyles';
import { purchaseStyles } from '../purchases/purchaseStyles';
import { useStorefront } from '../StorefrontEnv';
import type { SendFailure } from '../text/englishMessageText';

interface QuestionPageProps extends Listing {
  /** The signed-in account's, or `undefined` for a visitor who signs in after writing. */
  email: string | undefined;
  /** `formId` makes a form that is submitted twice send one message. */
  values: { formId: string; text: string };
  isInvalid?: boolean;
  failure?: SendFailure;
}

export function QuestionPage(props: QuestionPageProps) {
  const { product, sellerPage, email, values, isInvalid, failure } = props;
  const { text, urls } = useStorefront();
  const { length } = values.text.trim();
  const error = length === 0 ? text.question.required : text.question.tooLong(length);
  return (
    <HtmlDocument
      title={text.question.title}
      sellerPage={sellerPage}
      productId={product.id}
      styles={[briefStyles, purchaseStyles]}
    >
      <div class="stack">
        <IdentityLink sellerPage={sellerPage} />
        <div class="card summary row">
          <ProductSummary {...product} />
        </div>
        <header>
          <h1>{text.question.title}</h1>
          <p class="muted">{text.question.subtitle(getPageTitle(sellerPage))}</p>
        </header>
        {email !== undefined && (
          <AccountCard email={email} returnPath={getQuestionPath(product.id)} />
        )}
        {failure && <SendFailureAlert failure={failure} />}
        <form class="fields" method="post" action={urls.getQuestionUrl(product.id)}>
          <input type="hidden" name="formId" value={values.formId} />
          <TextArea
            name="text"
            label={text.question.label}
            value={values.text}
            hint={text.question.hint}
            error={isInvalid ? error : undefined}
            isRequired
          />
          <button class="button">
            {email === undefined ? text.question.signIn : text.question.submit}
          </button>
        </form>
      </div>
    </HtmlDocument>
  );
}

/** `listing` is absent if the product has left the web since the question was sent. */
export function QuestionSentPage({ listing }: { listing: Listing | undefined }) {
  const { text, baseUrl } = useStorefront();
  const { sentTitle, sentBody, openApp, backToProduct } = text.question;
  return (
    <SentPage title={sentTitle} body={sentBody} sellerPage={listing?.sellerPage}>
      <a class="button" href="madang://my-inquiries">
        {openApp}
      </a>
      <StoreLinks />
      {listing && (
        <a
          class="button secondary"
          href={getProductUrl(baseUrl, listing.sellerPage.handle, listing.product.id)}
        >
          {backToProduct}
        </a>
      )}
    </SentPage>
  );
}
