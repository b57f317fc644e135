/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPageTitle } from '@/domain/page';
import type { PublishedPage } from '@/domain/publishedPage';
import type { SellerDetails } from '@/domain/seller';
import { formatPhoneNumber, formatRegistrationNumber } from '@/domain/sellerFormats';
import { getPageUrl } from '@/domain/storefrontUrls';

import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { type Fact, FactList } from '../purchases/FactList';
import { purchaseStyles } from '../purchases/purchaseStyles';
import { useStorefront } from '../StorefrontEnv';
import type { englishProductText } from '../text/englishProductText';

type SellerIdentity = SellerDetails['identity'];

/** Only a business's details are public. */
function listPublicFacts(
  identity: SellerIdentity | undefined,
  labels: typeof englishProductText.sellerDetails,
): Fact[] {
  if (!identity) return [];
  if (identity.kind === 'individual') return [[labels.kind, labels.individual]];
  return [
    [labels.businessName, identity.businessName],
    [labels.representativeName, identity.representativeName],
    [labels.registrationNumber, formatRegistrationNumber(identity.registrationNumber)],
    [labels.mailOrderNumber, identity.mailOrderNumber],
    [labels.address, identity.address],
    [labels.phoneNumber, formatPhoneNumber(identity.phoneNumber)],
    [labels.email, identity.email],
  ];
}

interface SellerDetailsPageProps {
  sellerPage: PublishedPage;
  identity: SellerIdentity | undefined;
}

export function SellerDetailsPage({ sellerPage, identity }: SellerDetailsPageProps) {
  const { text, baseUrl, config } = useStorefront();
  const labels = text.sellerDetails;
  const pageFact: Fact = [labels.pageName, `${getPageTitle(sellerPage)} (@${sellerPage.handle})`];
  return (
    <HtmlDocument title={labels.title} sellerPage={sellerPage} styles={[purchaseStyles]}>
      <div class="stack">
        <IdentityLink sellerPage={sellerPage} />
        <h1>{labels.title}</h1>
        <section class="card stacked">
          <FactList facts={[pageFact, ...listPublicFacts(identity, labels)]} />
        </section>
        <div class="detail group">
          {!identity && <p>{labels.missingNotice}</p>}
          {identity?.kind === 'individual' && <p>{labels.individualNotice}</p>}
          <p>
            {labels.contact} <a href={`mailto:${config.operatorEmail}`}>{config.operatorEmail}</a>
          </p>
        </div>
        <a class="button secondary" href={getPageUrl(baseUrl, sellerPage.handle)}>
          {text.actions.backToPage}
        </a>
      </div>
    </HtmlDocument>
  );
}
