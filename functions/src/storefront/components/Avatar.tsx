/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getInitial, getPageTitle } from '@/domain/page';
import { type PublishedPage } from '@/domain/publishedPage';
import { getImageUrl } from '@/domain/storefrontUrls';

import { useStorefront } from '../StorefrontEnv';

export function Avatar({ page, size }: { page: PublishedPage; size: 'small' | 'large' }) {
  const { baseUrl } = useStorefront();
  if (page.avatarKey === null) {
    return (
      <span class={`avatar ${size} placeholder`} aria-hidden="true">
        {getInitial(getPageTitle(page))}
      </span>
    );
  }
  const imageUrl =
    size === 'large'
      ? (page.inlineAvatar ?? getImageUrl(baseUrl, page.avatarKey, 288))
      : getImageUrl(baseUrl, page.avatarKey, 96);
  return <img class={`avatar ${size}`} src={imageUrl} alt="" />;
}
