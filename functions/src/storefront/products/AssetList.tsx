/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatFileSize } from '@/domain/files';
import { formatDuration } from '@/domain/formatDuration';
import type { Asset, PublishedProduct } from '@/domain/product';
import { listStampedAssets } from '@/domain/stamp';

import { Icon } from '../components/Icon';
import { useStorefront } from '../StorefrontEnv';

function LessonRow({ asset, lessonNumber }: { asset: Asset; lessonNumber: number }) {
  const { text } = useStorefront();
  return (
    <li class="row">
      <span class="tile strong">{lessonNumber}</span>
      <div class="grow">
        <p class="strong">{asset.title}</p>
        {asset.durationSec !== null && <p class="detail">{formatDuration(asset.durationSec)}</p>}
      </div>
      {asset.isSample && (
        <a class="text-button" href="#sample">
          {text.product.watchSample}
        </a>
      )}
    </li>
  );
}

function FileRow({ asset }: { asset: Asset }) {
  const { text } = useStorefront();
  return (
    <li class="row">
      <span class="tile">
        <Icon name="document-text-outline" />
      </span>
      <div class="grow">
        <p class="strong">{asset.fileName}</p>
        <p class="detail">
          {formatFileSize(asset.bytes)}
          {asset.isSample && ` · ${text.product.sample}`}
        </p>
      </div>
    </li>
  );
}

export function AssetList({ product }: { product: PublishedProduct }) {
  const { text } = useStorefront();
  const isLecture = product.type === 'lecture';
  return (
    <section class="group">
      <h2>{isLecture ? text.product.lessons : text.product.files}</h2>
      <ol class="card list assets">
        {product.assets.map((asset, index) =>
          isLecture ? (
            <LessonRow asset={asset} lessonNumber={index + 1} />
          ) : (
            <FileRow asset={asset} />
          ),
        )}
      </ol>
      <p class="detail">{isLecture ? text.product.lessonDelivery : text.product.fileDelivery}</p>
      {listStampedAssets(product).length > 0 && <p class="detail">{text.product.stampNotice}</p>}
    </section>
  );
}
