/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatFileSize } from '@/domain/files';
import { getLinkLabel } from '@/domain/link';
import type { Asset, PublishedProduct } from '@/domain/product';
import { getImageUrl } from '@/domain/storefrontUrls';

import { LinkCard } from './LinkCard';
import { useStorefront } from '../StorefrontEnv';

function PreviewImages({ previewKeys }: { previewKeys: string[] }) {
  const { text, baseUrl } = useStorefront();
  return (
    <section class="group">
      <h2>{text.product.previews}</h2>
      <div class="previews">
        {previewKeys.map((key, index) => (
          <a href={getImageUrl(baseUrl, key, 1200)}>
            <img
              src={getImageUrl(baseUrl, key, 480)}
              alt={text.product.previewImage(index + 1, previewKeys.length)}
              loading="lazy"
            />
          </a>
        ))}
      </div>
    </section>
  );
}

function SampleVideo({ product, sample }: { product: PublishedProduct; sample: Asset }) {
  const { text, urls, baseUrl } = useStorefront();
  return (
    <section id="sample" class="group">
      <div class="heading">
        <h2>{text.product.sample}</h2>
        <p class="detail">{sample.title}</p>
      </div>
      <video
        src={urls.getSampleUrl(product.id)}
        poster={product.coverKey ? getImageUrl(baseUrl, product.coverKey, 800) : undefined}
        aria-label={sample.title}
        preload="none"
        controls
        playsinline
      />
    </section>
  );
}

/** What a visitor can see for free: the sample, the preview images and the video link. */
export function ProductMedia({ product }: { product: PublishedProduct }) {
  const { text, urls } = useStorefront();
  const { assets, previewKeys, videoUrl } = product;
  const sample = assets.find(({ isSample }) => isSample);
  return (
    <>
      {sample?.kind === 'video' && <SampleVideo product={product} sample={sample} />}
      {previewKeys.length > 0 && <PreviewImages previewKeys={previewKeys} />}
      {sample?.kind === 'file' && (
        <LinkCard
          href={urls.getSampleUrl(product.id)}
          icon="download-outline"
          title={text.product.downloadSample}
          detail={`${sample.fileName} · ${formatFileSize(sample.bytes)}`}
        />
      )}
      {videoUrl && (
        <LinkCard
          href={videoUrl}
          icon="play"
          title={text.product.videoLink}
          detail={getLinkLabel('', videoUrl)}
        />
      )}
    </>
  );
}
