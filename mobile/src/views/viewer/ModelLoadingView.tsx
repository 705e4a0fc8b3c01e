import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Fill, Row } from '~/atoms/Flex';
import { ProgressBar } from '~/atoms/ProgressBar';
import { RemoteImage } from '~/atoms/RemoteImage';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import type { Build } from '~/store/api';
import { spacing } from '~/styles/theme';

type ModelLoadingViewProps = {
  build: Build | undefined;
  /** The downloaded fraction, from 0 to 1. */
  progress: number;
  onClose: () => void;
};

/** Has no background of its own. */
export function ModelLoadingView({
  build,
  progress,
  onClose,
}: ModelLoadingViewProps): ReactElement {
  const { t } = useTranslation('viewer');
  const insets = useSafeAreaInsets();
  const percent = Math.round(progress * 100);

  return (
    <Container style={{ paddingBottom: insets.bottom }}>
      <ScreenHeader isOverlay backKind="close" title={build?.title} onBack={onClose} />
      {build?.thumbnailUrl && <Thumbnail url={build.thumbnailUrl} contentFit="contain" />}
      <ProgressCard $gap="md">
        <Row $gap="md">
          <Fill>
            <AppText variant="subheading">{t('loading.title')}</AppText>
          </Fill>
          {percent > 0 && (
            <AppText aria-hidden variant="display" color="accent">
              {t('loading.percent', { percent })}
            </AppText>
          )}
        </Row>
        <ProgressBar progress={progress} label={t('loading.title')} />
      </ProgressCard>
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  justify-content: flex-end;
`;

const Thumbnail = styled(RemoteImage)`
  position: absolute;
  inset: ${spacing.xxl}px;
  opacity: 0.6;
`;

const ProgressCard = styled(Card)`
  margin: ${spacing.screen}px;
`;
