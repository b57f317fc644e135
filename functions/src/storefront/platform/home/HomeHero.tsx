/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { ExamplePage } from './ExamplePage';
import { Icon } from '../../components/Icon';
import { useStorefront } from '../../StorefrontEnv';

export function HomeHero() {
  const { home } = useStorefront().text;
  return (
    <section class="band hero">
      <div class="pitch">
        <h1>
          {home.title} <em>{home.titleEmphasis}</em>
        </h1>
        <p class="muted">{home.subtitle}</p>
        <div class="actions">
          <a class="button" href="#start">
            {home.start}
          </a>
          <a class="button secondary" href="#plans">
            {home.seePlans}
          </a>
        </div>
        <ul class="highlights">
          {home.highlights.map((highlight) => (
            <li class="row">
              <Icon name="checkmark" size={16} />
              {highlight}
            </li>
          ))}
        </ul>
      </div>
      <ExamplePage />
    </section>
  );
}
