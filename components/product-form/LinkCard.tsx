import { type Href, router } from 'expo-router';

import { useProductFormContext } from './productFormContext';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';

interface LinkCardProps {
  icon: IconName;
  title: string;
  detail: string;
  href: Href;
}

/** Opens the screen of a product's slots or posts, which need the product to exist. */
export function LinkCard({ icon, title, detail, href }: LinkCardProps) {
  const { product, enqueueValues } = useProductFormContext();

  function openScreen() {
    if (!product) enqueueValues();
    router.push(href);
  }

  return (
    <Card isDense onPress={openScreen}>
      <IconRow icon={icon} tone="accent" title={title} detail={detail}>
        <Icon name="chevron-forward" color="secondary" />
      </IconRow>
    </Card>
  );
}
