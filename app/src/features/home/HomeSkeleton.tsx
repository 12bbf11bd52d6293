import type { ReactElement } from 'react';
import { Column, Row, Skeleton, SkeletonRows } from '../../ui';

export function HomeSkeleton(): ReactElement {
  return (
    <>
      <Row>
        {[0, 1, 2].map((index) => (
          <Column key={index} isFlexible>
            <Skeleton height={86} />
          </Column>
        ))}
      </Row>
      <Skeleton height={142} />
      <Skeleton height={142} />
      <SkeletonRows rowCount={2} />
    </>
  );
}
