import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { RetryNote } from '~/components/states/RetryNote';
import { spacing } from '~/styles/theme';

export type PagingFooterProps = {
  /** Requests the next page. Omit it after the last page. */
  onLoadMore?: () => void;
  isLoadingMore?: boolean;
  hasLoadMoreError?: boolean;
};

export function PagingFooter({
  onLoadMore,
  isLoadingMore,
  hasLoadMoreError,
}: PagingFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (isLoadingMore) {
    return (
      <Container>
        <ActivityIndicator accessible aria-label={t('loadingMore')} color={colors.accent} />
      </Container>
    );
  }
  if (hasLoadMoreError && onLoadMore) {
    return (
      <Container>
        <RetryNote message={t('loadMoreFailed')} onRetry={onLoadMore} />
      </Container>
    );
  }
  return null;
}

const Container = styled.View`
  padding: ${spacing.screen}px;
`;
