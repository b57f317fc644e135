/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { HtmlDocument } from '../components/HtmlDocument';
import { Icon } from '../components/Icon';
import { IdentityLink } from '../components/IdentityLink';
import { LibraryLinks } from '../components/LibraryLinks';
import { useStorefront } from '../StorefrontEnv';

const FEATURE_ICONS = ['link', 'bag', 'phone'] as const;

export function HomePage() {
  const { text, urls } = useStorefront();
  const preview = { url: urls.homeUrl, description: text.home.subtitle, imageKey: null };
  return (
    <HtmlDocument title="Madang" preview={preview}>
      <div class="stack">
        <IdentityLink />
        <header class="hero list">
          <h1>{text.home.title}</h1>
          <p class="muted">{text.home.subtitle}</p>
        </header>
        <ul class="list">
          {FEATURE_ICONS.map((icon) => (
            <li class="card row">
              <span class="tile">
                <Icon name={icon} />
              </span>
              <div class="grow">
                <h2>{text.home.features[icon].title}</h2>
                <p class="detail">{text.home.features[icon].body}</p>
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
