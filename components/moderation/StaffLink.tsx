import { type Href, router } from 'expo-router';

import type { Tone } from '@/theme/tokens';

import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';

interface StaffLinkProps {
  href: Href;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

export function StaffLink({ href, ...rowProps }: StaffLinkProps) {
  return (
    <Card onPress={() => router.push(href)}>
      <IconRow {...rowProps}>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </IconRow>
    </Card>
  );
}
