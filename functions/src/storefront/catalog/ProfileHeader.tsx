/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getSocialIconName } from '@/domain/linkIcons';
import { getPageTitle } from '@/domain/page';
import type { PublishedPage } from '@/domain/publishedPage';
import { socialPlatformSchema } from '@/domain/socialLinks';

import { getTextLanguage } from './getTextLanguage';
import { Avatar } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { useStorefront } from '../StorefrontEnv';

export function ProfileHeader({ page }: { page: PublishedPage }) {
  const { text } = useStorefront();
  const { bio, socialLinks } = page;
  const title = getPageTitle(page);
  const platforms = socialPlatformSchema.options.filter((platform) => socialLinks[platform]);
  return (
    <header class="profile centered">
      <Avatar page={page} size="large" />
      <h1 lang={getTextLanguage(title)}>{title}</h1>
      {bio && (
        <p class="muted" lang={getTextLanguage(bio)}>
          {bio}
        </p>
      )}
      {platforms.length > 0 && (
        <nav class="social" aria-label={text.page.socialLinks}>
          {platforms.map((platform) => (
            <a
              href={socialLinks[platform]}
              rel="me nofollow ugc"
              data-social={platform}
              aria-label={text.page.socialPlatforms[platform]}
            >
              <Icon name={getSocialIconName(platform)} size={24} />
            </a>
          ))}
        </nav>
      )}
    </header>
  );
}
