import { type Href, router } from 'expo-router';

import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';

interface WarningCardProps {
  /** The screen on which the user acts on the warning. */
  href: Href;
  icon: IconName;
  title: string;
  detail: string;
}

export function WarningCard({ href, ...rowProps }: WarningCardProps) {
  return (
    <Card onPress={() => router.navigate(href)}>
      <IconRow tone="warning" {...rowProps}>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </IconRow>
    </Card>
  );
}
