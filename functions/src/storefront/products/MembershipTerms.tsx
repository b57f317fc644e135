/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Icon } from '../components/Icon';
import { useStorefront } from '../StorefrontEnv';

const TERMS = [
  { name: 'posts', icon: 'newspaper-outline' },
  { name: 'renewal', icon: 'repeat-outline' },
  { name: 'cancellation', icon: 'close-circle-outline' },
] as const;

export function MembershipTerms() {
  const { text } = useStorefront();
  return (
    <section class="group">
      <h2>{text.membership.title}</h2>
      <ul class="card list">
        {TERMS.map(({ name, icon }) => (
          <li class="row">
            <span class="tile">
              <Icon name={icon} />
            </span>
            <div class="grow">
              <p class="strong">{text.membership[name].title}</p>
              <p class="detail">{text.membership[name].body}</p>
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
