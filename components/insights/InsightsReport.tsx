import { useTranslation } from '@/contexts/language';
import type { Insights } from '@/domain/insights';
import { formatCount, formatNumber } from '@/i18n/formatInsights';

import { MetricCard } from './MetricCard';
import { ProductConversionRow } from './ProductConversionRow';
import { RankedList } from './RankedList';
import { SourceList } from './SourceList';
import { TapList } from './TapList';
import { AppText } from '../ui/AppText';
import { Card, CardDivider } from '../ui/Card';
import { ScrollContent } from '../ui/ScrollContent';

function ListTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="row">
      {title}
    </AppText>
  );
}

function Footnote({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="secondary">
      {text}
    </AppText>
  );
}

export function InsightsReport({ insights }: { insights: Insights }) {
  const { translate } = useTranslation();
  const { totals, products, omittedProductCount } = insights;

  return (
    <ScrollContent>
      <MetricCard metric="netKrw" insights={insights}>
        <Footnote
          text={`${formatCount(translate, 'orders', totals.orderCount)} · ${translate('insights.salesNote')}`}
        />
      </MetricCard>
      <MetricCard metric="visitCount" insights={insights}>
        <CardDivider />
        <ListTitle title={translate('insights.sources')} />
        <SourceList insights={insights} />
      </MetricCard>
      <MetricCard metric="tapCount" insights={insights}>
        <CardDivider />
        <ListTitle title={translate('insights.blocks')} />
        <TapList insights={insights} />
      </MetricCard>
      <Card className="gap-3">
        <ListTitle title={translate('insights.products')} />
        <RankedList
          emptyMessage={translate('insights.noProducts')}
          rows={products.map((product) => (
            <ProductConversionRow key={product.productId} product={product} />
          ))}
        />
        {omittedProductCount > 0 && (
          <Footnote
            text={translate('insights.omittedProducts', {
              count: omittedProductCount,
              number: formatNumber(omittedProductCount),
            })}
          />
        )}
        {products.length > 0 && <Footnote text={translate('insights.conversionNote')} />}
      </Card>
    </ScrollContent>
  );
}
