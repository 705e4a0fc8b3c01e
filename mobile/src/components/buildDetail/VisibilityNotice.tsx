import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Button } from '~/atoms/Button';
import { ExplanationCard } from '~/components/buildDetail/ExplanationCard';
import { Notice } from '~/components/states/Notice';
import { useOpenServerPage } from '~/hooks/useOpenServerPage';
import type { Build } from '~/store/api';
import { spacing } from '~/styles/theme';

type VisibilityNoticeProps = { build: Build; linkToken?: string };

/** Explains a hidden build, or why someone else's unpublished build can be seen. */
export function VisibilityNotice({ build, linkToken }: VisibilityNoticeProps): ReactElement | null {
  const { t } = useTranslation('build', { keyPrefix: 'notices' });
  const openServerPage = useOpenServerPage();

  if (build.hidden && build.isOwn) {
    return (
      <ExplanationCard
        icon="eye-off"
        tone="warning"
        title={t('hiddenTitle')}
        message={t('hiddenMessage')}>
        <SupportButton
          isCompact
          variant="neutral"
          label={t('hiddenAction')}
          onPress={() => openServerPage('support')}
        />
      </ExplanationCard>
    );
  }
  if (build.hidden) {
    return <Notice icon="eye-off" message={t('hiddenForModerator')} />;
  }
  if (build.isOwn || build.isPublished) {
    return null;
  }
  return linkToken === undefined ? (
    <Notice icon="flag" title={t('reportedTitle')} message={t('reportedMessage')} />
  ) : (
    <Notice icon="link-variant" tone="accent" title={t('linkTitle')} message={t('linkMessage')} />
  );
}

const SupportButton = styled(Button)`
  margin-top: ${spacing.xs}px;
`;
