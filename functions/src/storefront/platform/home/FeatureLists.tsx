/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { productTypeSchema } from '@/domain/product';
import { productTypeIcons } from '@/domain/productIcons';

import { Icon } from '../../components/Icon';
import { useStorefront } from '../../StorefrontEnv';

const PROMISES = [
  ['review', 'shield-checkmark-outline'],
  ['refund', 'arrow-undo-outline'],
  ['library', 'library-outline'],
] as const;

export function ProductTypeList() {
  const { text } = useStorefront();
  return (
    <ul class="types">
      {productTypeSchema.options.map((type) => (
        <li class="card">
          <span class="tile placeholder" data-type={type}>
            <Icon name={productTypeIcons[type]} size={26} />
          </span>
          <h3>{text.productTypes[type]}</h3>
          <p class="muted">{text.home.products.descriptions[type]}</p>
        </li>
      ))}
    </ul>
  );
}

export function StepList() {
  const { steps } = useStorefront().text.home;
  return (
    <ol class="columns">
      {steps.items.map(({ title, body }, index) => (
        <li class="feature">
          <span class="tile strong" aria-hidden="true">
            {index + 1}
          </span>
          <h3>{title}</h3>
          <p class="muted">{body}</p>
        </li>
      ))}
    </ol>
  );
}

export function PromiseList() {
  const { promises } = useStorefront().text.home;
  return (
    <ul class="columns">
      {PROMISES.map(([name, icon]) => (
        <li class="feature">
          <span class="tile">
            <Icon name={icon} />
          </span>
          <h3>{promises[name].title}</h3>
          <p class="muted">{promises[name].body}</p>
        </li>
      ))}
    </ul>
  );
}
