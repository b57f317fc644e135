/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDateTime } from '@/domain/dates';
import type { Delivery } from '@/domain/order';

import { Icon } from '../../components/Icon';
import { useStorefront } from '../../StorefrontEnv';
import { DownloadList } from '../library/DownloadList';
import { LinkedText } from '../LinkedText';

export function DeliveryDetails({ delivery }: { delivery: Delivery | null }) {
  const { text, language } = useStorefront();
  if (!delivery) return null;
  return (
    <>
      <section class="card list">
        <div class="row">
          <span class="tile">
            <Icon name="gift-outline" />
          </span>
          <div class="grow">
            <h2>{text.delivery.title}</h2>
            <p class="detail">
              {text.delivery.deliveredAt(formatSeoulDateTime(delivery.deliveredAt, language))}
            </p>
          </div>
        </div>
        {delivery.note && <LinkedText content={delivery.note} />}
      </section>
      <DownloadList files={delivery.files} />
    </>
  );
}
