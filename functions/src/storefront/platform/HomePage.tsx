/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { platformStyles } from './platformStyles';
import { HtmlDocument } from '../components/HtmlDocument';
import { Icon } from '../components/Icon';
import { IdentityLink } from '../components/IdentityLink';
import { LibraryLinks } from '../components/LibraryLinks';
import { useStorefront } from '../StorefrontEnv';

const FEATURES = [
  ['link', 'link-outline'],
  ['bag', 'bag-handle-outline'],
  ['phone', 'phone-portrait-outline'],
] as const;

export function HomePage() {
  const { text, urls } = useStorefront();
  const preview = { url: urls.homeUrl, description: text.home.subtitle, imageKey: null };
  return (
    <HtmlDocument title="Madang" preview={preview} styles={[platformStyles]}>
      <div class="stack">
        <IdentityLink />
        <header class="hero list">
          <h1>{text.home.title}</h1>
          <p class="muted">{text.home.subtitle}</p>
        </header>
        <ul class="list">
          {FEATURES.map(([feature, icon]) => (
            <li class="card row">
              <span class="tile">
                <Icon name={icon} />
              </span>
              <div class="grow">
                <h2>{text.home.features[feature].title}</h2>
                <p class="detail">{text.home.features[feature].body}</p>
              </div>
            </li>
          ))}
        </ul>
        <div class="list">
          <LibraryLinks />
        </div>
      </div>
    </HtmlDocument>
  );
}
