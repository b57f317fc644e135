/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { BriefCheck } from '@/domain/brief';

import { AnswerList } from './AnswerList';
import { BriefFields } from './BriefFields';
import { briefStyles } from './briefStyles';
import type { Listing } from '../../catalog/createCatalog';
import { HtmlDocument } from '../../components/HtmlDocument';
import { Icon } from '../../components/Icon';
import { IdentityLink } from '../../components/IdentityLink';
import { ProductSummary } from '../../components/ProductSummary';
import { useRedemption } from '../../discounts/discountOffers';
import { BuyBar } from '../../products/BuyBar';
import { buyBarStyles } from '../../products/productStyles';
import { useStorefront } from '../../StorefrontEnv';
import { purchaseStyles } from '../purchaseStyles';

interface BriefPageProps extends Listing {
  /** Absent until the visitor has written something. */
  brief?: BriefCheck;
  isRateLimited?: boolean;
}

function getAlertName({ brief, isRateLimited }: BriefPageProps) {
  if (isRateLimited) return 'rateLimited';
  if (!brief || brief.isValid) return undefined;
  return brief.haveQuestionsChanged ? 'questionsChanged' : 'invalid';
}

export function BriefPage(props: BriefPageProps) {
  const { product, sellerPage, brief } = props;
  const { text } = useStorefront();
  const redemption = useRedemption(product);
  const alertName = getAlertName(props);
  return (
    <HtmlDocument
      title={text.brief.title}
      sellerPage={sellerPage}
      styles={[briefStyles, purchaseStyles, buyBarStyles]}
      bottomBar={<BuyBar product={product} label={text.brief.submit} />}
    >
      <div class="stack">
        <IdentityLink sellerPage={sellerPage} />
        <div class="card summary row">
          <ProductSummary {...product} redemption={redemption} />
        </div>
        <header>
          <h1>{text.brief.title}</h1>
          <p class="detail">{text.brief.hint}</p>
        </header>
        {alertName && (
          <p class="alert row" role="alert">
            <Icon name="alert-circle-outline" />
            {text.brief[alertName]}
          </p>
        )}
        <BriefFields product={product} brief={brief} />
        {brief && brief.orphanedAnswers.length > 0 && (
          <section class="card list">
            <header>
              <h2>{text.brief.orphanedTitle}</h2>
              <p class="detail">{text.brief.orphanedHint}</p>
            </header>
            <AnswerList answers={brief.orphanedAnswers} />
          </section>
        )}
      </div>
    </HtmlDocument>
  );
}
