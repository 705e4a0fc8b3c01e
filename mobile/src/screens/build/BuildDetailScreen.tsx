import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Column } from '~/atoms/Flex';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { ScrollLayout } from '~/components/layout/ScrollLayout';
import { BuildActions } from '~/components/sharing/BuildActions';
import { ModelPreview } from '~/components/viewer/ModelPreview';
import { useBuild } from '~/hooks/useBuild';
import type { RootScreenProps } from '~/navigation/routes';
import { spacing } from '~/styles/theme';

export function BuildDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'BuildDetail'>): ReactElement {
  const { data: build } = useBuild(params);

  return (
    <Screen edges={[]}>
      <ScreenHeader isOverlay onBack={navigation.goBack} />
      {build && (
        <ScrollLayout contentContainerStyle={{ paddingHorizontal: 0, paddingTop: 0 }}>
          <ModelPreview build={build} linkToken={params.linkToken} />
          <Body $gap="lg">
            <AppText role="heading" variant="heading">
              {build.title}
            </AppText>
            <BuildActions build={build} linkToken={params.linkToken} />
          </Body>
        </ScrollLayout>
      )}
    </Screen>
  );
}

const Body = styled(Column)`
  padding: 0 ${spacing.screen}px;
`;
