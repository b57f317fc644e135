/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { exampleStyles } from './exampleStyles';
import { ProductTypeList, PromiseList, StepList } from './FeatureLists';
import { HomeHero } from './HomeHero';
import { HomeSection } from './HomeSection';
import { homeStyles } from './homeStyles';
import { PlanCards } from './PlanCards';
import { creatorPageStyles } from '../../catalog/creatorPageStyles';
import { HtmlDocument } from '../../components/HtmlDocument';
import { IdentityLink } from '../../components/IdentityLink';
import { StoreLinks } from '../../components/StoreLinks';
import { useStorefront } from '../../StorefrontEnv';
import type { FeaturedListing } from '../featured/createFeaturedRotation';
import { FeaturedSection } from '../featured/FeaturedSection';
import { featuredStyles } from '../featured/featuredStyles';
import { OperatorDetails } from '../OperatorDetails';

const STYLES = [creatorPageStyles, homeStyles, exampleStyles, featuredStyles];

export function HomePage({ featuredListings }: { featuredListings: FeaturedListing[] }) {
  const { text, urls } = useStorefront();
  const { home } = text;
  const preview = { url: urls.homeUrl, description: home.subtitle, imageKey: null };
  return (
    <HtmlDocument title={home.documentTitle} preview={preview} styles={STYLES}>
      <nav class="band masthead">
        <IdentityLink />
        <a class="text-button" href={urls.purchasesUrl}>
          {home.myPurchases}
        </a>
      </nav>
      <HomeHero />
      <FeaturedSection listings={featuredListings} />
      <HomeSection id="products" {...home.products}>
        <ProductTypeList />
      </HomeSection>
      <HomeSection id="steps" {...home.steps}>
        <StepList />
      </HomeSection>
      <HomeSection id="plans" {...home.plans}>
        <PlanCards />
      </HomeSection>
      <HomeSection id="promises" {...home.promises}>
        <PromiseList />
      </HomeSection>
      <HomeSection id="start" {...home.closing}>
        <div class="actions">
          <a class="button" href="madang://sell">
            {home.closing.openApp}
          </a>
          <StoreLinks />
        </div>
      </HomeSection>
      <div class="band legal detail">
        <OperatorDetails />
        <p>{text.footer.intermediary}</p>
      </div>
    </HtmlDocument>
  );
}
