import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Column } from '~/atoms/Flex';
import { Skeleton, SkeletonGroup } from '~/atoms/Skeleton';
import { radii, sizes, spacing } from '~/styles/theme';

type FormSkeletonProps = { fieldCount: number };

export function FormSkeleton({ fieldCount }: FormSkeletonProps): ReactElement {
  return (
    <Container>
      {Array.from({ length: fieldCount }, (_, index) => (
        <Column key={index} $gap="sm">
          <Skeleton width="30%" height={14} />
          <Skeleton height={sizes.input} radius={radii.input} />
        </Column>
      ))}
    </Container>
  );
}

const Container = styled(SkeletonGroup)`
  gap: ${spacing.lg}px;
  padding: ${spacing.xs}px ${spacing.screen}px;
`;
