import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Badge } from '~/atoms/Badge';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { Fill, Row } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { Skeleton, SkeletonGroup } from '~/atoms/Skeleton';
import { BuildThumbnail } from '~/components/builds/BuildThumbnail';
import type { ReportedBuild } from '~/store/api';
import { radii, sizes, spacing } from '~/styles/theme';
import { formatRelativeTime } from '~/utils/formatTime';

const THUMBNAIL_SIZE = 92;
const SKELETON_CARD_COUNT = 3;

type ReportCardProps = {
  report: ReportedBuild;
  onInspect: () => void;
  onDismiss: () => void;
  onToggleHidden: () => void;
};

/** Applies the screen margin itself. */
export function ReportCard({
  report,
  onInspect,
  onDismiss,
  onToggleHidden,
}: ReportCardProps): ReactElement {
  const { t } = useTranslation(['moderation', 'build']);
  const { title, hidden } = report.build;

  return (
    <Container $gap="md">
      <ReportSummary report={report} onInspect={onInspect} />
      <Row $gap="sm">
        {hidden ? (
          <Action
            isCompact
            variant="outlined"
            icon="eye-outline"
            label={t('build:unhide.action')}
            accessibilityLabel={t('unhideLabel', { title })}
            onPress={onToggleHidden}
          />
        ) : (
          <>
            <Action
              isCompact
              variant="neutral"
              label={t('dismiss.action')}
              accessibilityLabel={t('dismiss.label', { title })}
              onPress={onDismiss}
            />
            <Action
              isCompact
              variant="danger"
              icon="eye-off-outline"
              label={t('build:hide.action')}
              accessibilityLabel={t('hideLabel', { title })}
              onPress={onToggleHidden}
            />
          </>
        )}
      </Row>
    </Container>
  );
}

type ReportSummaryProps = Pick<ReportCardProps, 'report' | 'onInspect'>;

function ReportSummary({ report, onInspect }: ReportSummaryProps): ReactElement {
  const { t } = useTranslation(['moderation', 'build']);
  const { build, reportCount, reasons, lastReportedAt } = report;
  const byline = `@${build.owner.handle}`;
  const countText = t('reportCount', { count: reportCount });
  const reasonLabels = reasons.map((reason) => t(`build:report.reasons.${reason}`));

  return (
    <Summary
      aria-label={[build.title, byline, countText, ...reasonLabels].join(', ')}
      accessibilityHint={t('inspectHint')}
      onPress={onInspect}>
      <Row $gap="md">
        <Thumbnail themeSlug={build.theme} url={build.smallThumbnailUrl} />
        <Fill>
          <AppText variant="subheading" numberOfLines={2}>
            {build.title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {byline}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {lastReportedAt ? `${countText} · ${formatRelativeTime(lastReportedAt)}` : countText}
          </AppText>
        </Fill>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Row>
      {reasonLabels.length > 0 && (
        <Reasons>
          {reasonLabels.map((label) => (
            <Badge key={label} label={label} icon="flag" iconColor="warning" />
          ))}
        </Reasons>
      )}
    </Summary>
  );
}

export function ReportListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Container key={index} $gap="md">
          <Row $gap="md">
            <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.input} />
            <Fill $gap="sm">
              <Skeleton width="70%" height={18} />
              <Skeleton width="50%" height={12} />
              <Skeleton width="60%" height={12} />
            </Fill>
          </Row>
          <Skeleton width={140} height={26} radius={radii.pill} />
          <Skeleton height={sizes.target} radius={radii.button} />
        </Container>
      ))}
    </SkeletonGroup>
  );
}

const Container = styled(Card)`
  margin: 0 ${spacing.screen}px ${spacing.md}px;
`;

const Summary = styled(PressableScale)`
  gap: ${spacing.md}px;
`;

const Thumbnail = styled(BuildThumbnail)`
  width: ${THUMBNAIL_SIZE}px;
  height: ${THUMBNAIL_SIZE}px;
  border-radius: ${radii.input}px;
`;

const Reasons = styled.View`
  flex-flow: row wrap;
  gap: 6px;
`;

const Action = styled(Button)`
  flex-grow: 1;
  flex-shrink: 1;
  padding: ${spacing.xs}px ${spacing.sm}px;
`;
