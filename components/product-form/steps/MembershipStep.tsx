import { useTranslation } from '@/contexts/language';

import { Card } from '../../ui/Card';
import { IconRow } from '../../ui/IconRow';
import { ScrollContent } from '../../ui/ScrollContent';
import { EarningsCard } from '../EarningsCard';
import { LinkCard } from '../LinkCard';
import { useProductFormContext } from '../productFormContext';
import { ProductFormFooter } from '../ProductFormFooter';
import { StepIntro } from '../StepIntro';

const TERMS = [
  { name: 'renewal', icon: 'repeat-outline' },
  { name: 'joiningPrice', icon: 'pricetag-outline' },
  { name: 'cancellation', icon: 'exit-outline' },
] as const;

export function MembershipStep() {
  const { translate } = useTranslation();
  const { productId } = useProductFormContext();

  return (
    <ScrollContent footer={<ProductFormFooter />}>
      <StepIntro
        title={translate('productContent.membershipTitle')}
        hint={translate('productContent.membershipHint')}
      />
      <LinkCard
        icon="newspaper-outline"
        title={translate('productContent.posts')}
        detail={translate('productContent.postsDetail')}
        href={`/products/${productId}/posts`}
      />
      <Card isDense className="gap-4">
        {TERMS.map(({ name, icon }) => (
          <IconRow
            key={name}
            icon={icon}
            tone="neutral"
            title={translate(`productContent.${name}`)}
            detail={translate(`productContent.${name}Detail`)}
          />
        ))}
      </Card>
      <EarningsCard />
    </ScrollContent>
  );
}
