import { Fragment } from 'react';

import { SkeletonBlock, SkeletonGroup } from '../ui/SkeletonBlock';

const FIELD_HEIGHT_CLASSES = { title: 'h-[52px]', description: 'h-44', price: 'h-[52px]' };

export function ProductFormSkeleton() {
  return (
    <SkeletonGroup>
      {Object.entries(FIELD_HEIGHT_CLASSES).map(([field, heightClass]) => (
        <Fragment key={field}>
          <SkeletonBlock className="mt-1 h-3 w-20 rounded-full" />
          <SkeletonBlock className={`rounded-input ${heightClass}`} />
        </Fragment>
      ))}
    </SkeletonGroup>
  );
}
