import { type Href, router } from 'expo-router';
import type { ComponentProps } from 'react';

import { useTranslation } from '@/contexts/language';
import { usePage } from '@/hooks/page/usePage';

import { Card, CardDivider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { ScalePressable } from '../ui/ScalePressable';

function SettingsLink({ href, ...rowProps }: { href: Href } & ComponentProps<typeof IconRow>) {
  return (
    <ScalePressable hitSlop={8} onPress={() => router.push(href)}>
      <IconRow {...rowProps}>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </IconRow>
    </ScalePressable>
  );
}

/** Renders only for an account that has a page. */
export function CreatorSettings() {
  const { translate } = useTranslation();
  const page = usePage().data;
  if (!page) return null;

  return (
    <Card className="gap-3">
      <SettingsLink
        href="/change-handle"
        icon="at"
        tone="accent"
        title={translate('handle.change')}
        detail={`@${page.handle}`}
      />
      <CardDivider />
      <SettingsLink
        href="/seller-details"
        icon="business-outline"
        tone="info"
        title={translate('settings.sellerDetails')}
        detail={translate('settings.sellerDetailsSummary')}
      />
    </Card>
  );
}
