/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getInitial } from '@/domain/page';
import { DEFAULT_PAGE_THEME, pageThemeNameSchema } from '@/domain/pageThemes';
import { formatKrw } from '@/domain/price';

import { Icon, type IconName } from '../../components/Icon';
import { ProductSummary } from '../../components/ProductSummary';
import { useStorefront } from '../../StorefrontEnv';

const LECTURE_PRICE_KRW = 89_000;
const MEMBERSHIP_PRICE_KRW = 9_900;

function ExampleBlocks() {
  const { text } = useStorefront();
  const { title, bio, lecture, link, membership } = text.home.example;
  return (
    <div class="phone list">
      <div class="profile centered">
        <span class="avatar large placeholder">{getInitial(title)}</span>
        <strong>{title}</strong>
        <p class="muted">{bio}</p>
      </div>
      <div class="card large-card">
        <div class="piano placeholder" data-type="lecture" />
        <div class="row">
          <div class="grow">
            <p class="detail">{text.productTypes.lecture}</p>
            <p class="strong">{lecture}</p>
          </div>
          <p class="price">{formatKrw(LECTURE_PRICE_KRW)}</p>
        </div>
      </div>
      <div class="card row block">
        <span class="tile">
          <Icon name="play" />
        </span>
        <span class="strong grow">{link}</span>
        <Icon name="chevron-forward" size={16} />
      </div>
      <div class="card row block">
        <ProductSummary
          type="membership"
          title={membership}
          priceKrw={MEMBERSHIP_PRICE_KRW}
          coverKey={null}
        />
      </div>
    </div>
  );
}

function ExampleEvent(props: { kind: 'order' | 'booking'; icon: IconName; value: string }) {
  const { text } = useStorefront();
  return (
    <div class={`card row event ${props.kind}`}>
      <span class="tile">
        <Icon name={props.icon} />
      </span>
      <div>
        <p class="detail">{text.home.example[props.kind]}</p>
        <p class="price">{props.value}</p>
      </div>
    </div>
  );
}

/** An illustration in the styles of a creator's page. Its radio buttons change its theme in CSS. */
export function ExamplePage() {
  const { text } = useStorefront();
  const { label, themeLabel, bookingTime } = text.home.example;
  return (
    <div class="example">
      <div class="stage" role="img" aria-label={label}>
        <ExampleBlocks />
        <ExampleEvent kind="order" icon="checkmark" value={formatKrw(LECTURE_PRICE_KRW)} />
        <ExampleEvent kind="booking" icon="calendar-outline" value={bookingTime} />
      </div>
      <fieldset class="themes">
        <legend class="detail">{themeLabel}</legend>
        {pageThemeNameSchema.options.map((theme) => (
          <input
            type="radio"
            name="theme"
            value={theme}
            aria-label={text.home.themes[theme]}
            checked={theme === DEFAULT_PAGE_THEME}
          />
        ))}
      </fieldset>
    </div>
  );
}
