import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatDuration } from '@/domain/formatDuration';
import { getLectureProgress } from '@/domain/lectureProgress';
import type { Entitlement } from '@/domain/order';
import { usePurchasedProduct } from '@/hooks/library/useLibrary';

import { PurchaseDetailsButton } from './PurchaseDetailsButton';
import { PurchaseDownloadButton } from './PurchaseDownloadButton';
import { RefundRequestLabel } from './RefundRequestLabel';
import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { ScalePressable } from '../ui/ScalePressable';

export function ContinueWatchingCard({ entitlement }: { entitlement: Entitlement }) {
  const { translate } = useTranslation();
  const product = usePurchasedProduct(entitlement.productId).data;
  const { lessonToContinue: lesson, fraction } = getLectureProgress(
    product?.assets ?? [],
    entitlement.progress,
  );

  function getDetail() {
    if (!lesson) return entitlement.sellerName;
    if (fraction === 1 && lesson.positionSec === 0) return translate('library.lectureFinished');
    return translate(lesson.positionSec > 0 ? 'library.continueLesson' : 'library.nextLesson', {
      number: lesson.index + 1,
      position: formatDuration(Math.floor(lesson.positionSec)),
    });
  }

  function continueLecture() {
    router.push({
      pathname: '/purchases/[entitlementId]/lecture',
      params: { entitlementId: entitlement.id, assetId: lesson?.asset.id },
    });
  }

  return (
    <View className="overflow-hidden rounded-card border border-border bg-card">
      <ScalePressable onPress={continueLecture}>
        <View className="h-36 justify-center overflow-hidden">
          <ProductCover
            type="lecture"
            coverKey={product ? product.coverKey : entitlement.coverKey}
            size="banner"
          />
          <View className="absolute size-14 items-center justify-center self-center rounded-full bg-headline pl-1">
            <Icon name="play" size={24} color="on-headline" />
          </View>
          <View className="absolute left-3 top-3 rounded-full bg-card px-2.5 py-[3px]">
            <AppText variant="badge">{translate('library.continueWatching')}</AppText>
          </View>
        </View>
        <View className="pl-4 pr-32 pt-3">
          <AppText variant="row" numberOfLines={2}>
            {product?.title ?? entitlement.productTitle}
          </AppText>
          <AppText variant="detail" color="secondary">
            {getDetail()}
          </AppText>
          <RefundRequestLabel entitlement={entitlement} />
        </View>
      </ScalePressable>
      <View className="px-4 pb-4 pt-2.5">
        <ProgressBar fraction={fraction} label={translate('library.watched')} />
      </View>
      <View className="absolute right-3 top-[156px] h-10 flex-row items-center gap-3">
        <PurchaseDownloadButton key={entitlement.id} entitlement={entitlement} />
        <PurchaseDetailsButton entitlement={entitlement} />
      </View>
    </View>
  );
}
