import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Row } from '~/atoms/Flex';
import { BuildPhotos } from '~/components/buildDetail/BuildPhotos';
import { ExplanationCard } from '~/components/buildDetail/ExplanationCard';
import { PhotoHero } from '~/components/buildDetail/PhotoHero';
import { StatusBadge } from '~/components/buildDetail/StatusBadge';
import { Notice } from '~/components/states/Notice';
import { usePreviewHeight } from '~/components/viewer/usePreviewHeight';
import type { BuildViewProps } from '~/hooks/build/useBuildDetail';
import { useRetryBuild } from '~/hooks/build/useRetryBuild';
import { useDraftActions } from '~/hooks/drafts/useDraftActions';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { Build, BuildFailure, FailureCode } from '~/store/api';
import { spacing } from '~/styles/theme';
import { formatFailureCause } from '~/utils/build/formatFailureCause';
import { BuildDetailLayout } from '~/views/build/BuildDetailLayout';

/** A lower hero than the model's keeps the cause and the remedy in view on a small phone. */
const HERO_HEIGHT_RATIO = 0.8;

/** Failures that the photos did not cause, for which Retry is the main action. */
const TRANSIENT_CODES: FailureCode[] = ['reconstruction_failed', 'timeout'];

type BuildFailedViewProps = BuildViewProps & { failure: BuildFailure };

export function BuildFailedView({ build, detail, failure }: BuildFailedViewProps): ReactElement {
  const { t } = useTranslation('build', { keyPrefix: 'failure' });
  const heroHeight = Math.round(HERO_HEIGHT_RATIO * usePreviewHeight());
  const heroPhoto = build.photos.find(({ angle }) => angle === failure.angle) ?? build.photos[0];

  return (
    <BuildDetailLayout
      build={build}
      detail={detail}
      isHeroDark
      heroHeight={heroHeight}
      hero={
        <PhotoHero photo={heroPhoto} height={heroHeight}>
          <BadgeSlot>
            <StatusBadge status="failed" />
          </BadgeSlot>
        </PhotoHero>
      }
      footer={<RecoveryButtons build={build} failure={failure} />}>
      <AppText role="heading" variant="heading">
        {build.title}
      </AppText>
      <ExplanationCard
        icon="alert-circle-outline"
        tone="danger"
        title={formatFailureCause(failure)}
        message={t([`remedies.${failure.code}`, 'remedies.reconstruction_failed'])}
      />
      <BuildPhotos build={build} />
      <Notice
        icon="backup-restore"
        tone="success"
        title={t('refundNote')}
        message={t(failure.canRetry ? 'retryNote' : 'retryUsedNote')}
      />
    </BuildDetailLayout>
  );
}

type RecoveryButtonsProps = { build: Build; failure: BuildFailure };

function RecoveryButtons({ build, failure }: RecoveryButtonsProps): ReactElement {
  const { t } = useTranslation(['build', 'common']);
  const isOnline = useIsOnline();
  const { retryBuild, isRetrying } = useRetryBuild();
  const { retakePhotos } = useDraftActions();
  const isRetryPreferred = failure.canRetry && TRANSIENT_CODES.includes(failure.code);

  return (
    <ButtonRow $gap="sm">
      {failure.canRetry && (
        <GrowingButton
          variant={isRetryPreferred ? 'filled' : 'outlined'}
          icon={isRetryPreferred ? 'refresh' : undefined}
          label={t('common:actions.retry')}
          isLoading={isRetrying}
          isDisabled={!isOnline}
          onPress={() => retryBuild(build.id)}
        />
      )}
      <GrowingButton
        variant={isRetryPreferred ? 'outlined' : 'filled'}
        icon={isRetryPreferred ? undefined : 'camera-outline'}
        label={t('failure.retake')}
        onPress={() => retakePhotos(build)}
      />
    </ButtonRow>
  );
}

const BadgeSlot = styled.View`
  position: absolute;
  bottom: ${spacing.md}px;
  left: ${spacing.screen}px;
`;

const ButtonRow = styled(Row)`
  flex-wrap: wrap;
`;

const GrowingButton = styled(Button)`
  flex-grow: 1;
`;
