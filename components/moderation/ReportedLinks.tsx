import { openURL } from 'expo-linking';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { Report } from '@/domain/report';
import { getPageUrl } from '@/domain/storefrontUrls';

import { StaffLink } from './StaffLink';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { SectionTitle } from '../ui/SectionTitle';

/** Opens the reported user's content as it is now, which can differ from what the reporter saw. */
export function ReportedLinks({ handle, product }: { handle: string; product: Report['product'] }) {
  const { translate } = useTranslation();
  const { storefrontUrl } = useServices();

  return (
    <>
      <SectionTitle title={translate('staff.currentContent')} />
      {product && (
        <StaffLink
          href={`/review/${product.id}`}
          icon="pricetag-outline"
          tone="info"
          title={translate('staff.openProduct')}
          detail={product.title}
        />
      )}
      <Card onPress={() => void openURL(getPageUrl(storefrontUrl, handle))}>
        <IconRow
          icon="globe-outline"
          tone="info"
          title={translate('staff.openPage')}
          detail={`@${handle}`}
        >
          <Icon name="open-outline" size={18} color="secondary" />
        </IconRow>
      </Card>
    </>
  );
}
