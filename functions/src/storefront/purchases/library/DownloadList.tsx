/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatFileSize, type StoredFile } from '@/domain/files';

import { getDownloadPath } from './purchasePaths';
import { Icon } from '../../components/Icon';
import { useStorefront } from '../../StorefrontEnv';

/** Plain links, because the browsers inside Instagram and KakaoTalk cannot save a `blob:` URL. */
export function DownloadList({ files }: { files: StoredFile[] }) {
  const { text, baseUrl } = useStorefront();
  if (files.length === 0) return null;
  return (
    <section class="group">
      <h2>{text.purchases.files}</h2>
      <ul class="card links">
        {files.map(({ storageKey, fileName, bytes }) => (
          <li>
            <a class="row" href={`${baseUrl}${getDownloadPath(storageKey)}`}>
              <span class="tile">
                <Icon name="download-outline" />
              </span>
              <div class="grow">
                <p class="strong">{fileName}</p>
                <p class="detail">
                  {text.purchases.download} · {formatFileSize(bytes)}
                </p>
              </div>
            </a>
          </li>
        ))}
      </ul>
    </section>
  );
}
