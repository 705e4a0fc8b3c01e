import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Column, Fill, Row } from '~/atoms/Flex';
import { Skeleton, SkeletonGroup } from '~/atoms/Skeleton';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { usePreviewHeight } from '~/components/viewer/usePreviewHeight';
import { radii, spacing } from '~/styles/theme';

/** The actions, the figures and the photos. */
const ROWS = [
  { cellCount: 3, height: 68, radius: radii.button },
  { cellCount: 3, height: 40 },
  { cellCount: 4, aspectRatio: 1, radius: radii.input },
];

export function BuildLoadingView(): ReactElement {
  const navigation = useNavigation();
  const heroHeight = usePreviewHeight();

  return (
    <Screen edges={[]}>
      <ScreenHeader isOverlay onBack={navigation.goBack} />
      <Container>
        <Skeleton height={heroHeight} radius={0} />
        <Body $gap="lg">
          <Skeleton width="60%" height={26} />
          <Skeleton width="45%" height={18} />
          {ROWS.map(({ cellCount, ...size }, rowIndex) => (
            <Row key={rowIndex} $gap="sm">
              {Array.from({ length: cellCount }, (_, cellIndex) => (
                <Fill key={cellIndex}>
                  <Skeleton {...size} />
                </Fill>
              ))}
            </Row>
          ))}
        </Body>
      </Container>
    </Screen>
  );
}

const Container = styled(SkeletonGroup)`
  flex: 1;
  overflow: hidden;
`;

const Body = styled(Column)`
  padding: ${spacing.screen}px;
`;
