import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { HideBuildSheet } from '~/components/buildDetail/HideBuildSheet';
import { PagedList } from '~/components/layout/PagedList';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { DismissReportsSheet } from '~/components/moderation/DismissReportsSheet';
import { ReportCard, ReportListSkeleton } from '~/components/moderation/ReportCard';
import { EmptyState } from '~/components/states/EmptyState';
import { ListPlaceholder } from '~/components/states/ListPlaceholder';
import { QueryBanner } from '~/components/states/QueryBanner';
import { useModerationQueue } from '~/hooks/moderation/useModerationQueue';
import type { RootScreenProps } from '~/navigation/routes';
import type { ReportedBuild } from '~/store/api';
import { spacing } from '~/styles/theme';

const EMPTY_ICONS = { open: 'shield-check-outline', hidden: 'eye-off-outline' } as const;

type OpenSheet = { name: 'dismiss' | 'hide'; report: ReportedBuild };

export function ModerationQueueScreen({
  navigation,
}: RootScreenProps<'ModerationQueue'>): ReactElement {
  const { t } = useTranslation('moderation');
  const { status, setStatus, list, openCount } = useModerationQueue();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openLabel =
    openCount > 0 ? t('segments.openCount', { count: openCount }) : t('segments.open');

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <Segments>
        <SegmentedControl
          label={t('segments.label')}
          options={[
            { value: 'open', label: openLabel },
            { value: 'hidden', label: t('segments.hidden') },
          ]}
          value={status}
          onChange={setStatus}
        />
      </Segments>
      <QueryBanner queries={[list]} />
      <PagedList
        key={status}
        {...list.listProps}
        data={list.items}
        keyExtractor={({ build }) => build.id}
        renderItem={({ item: report }) => (
          <ReportCard
            report={report}
            onInspect={() => navigation.push('BuildDetail', { buildId: report.build.id })}
            onDismiss={() => setSheet({ name: 'dismiss', report })}
            onToggleHidden={() => setSheet({ name: 'hide', report })}
          />
        )}
        ListEmptyComponent={
          <ListPlaceholder
            list={list}
            skeleton={<ReportListSkeleton />}
            offlineMessage={t('offline')}>
            <EmptyState
              icon={EMPTY_ICONS[status]}
              title={t(`empty.${status}.title`)}
              message={t(`empty.${status}.message`)}
              action={{
                label: t('empty.action'),
                icon: 'refresh',
                isLoading: list.isRefreshing,
                onPress: list.refresh,
              }}
            />
          </ListPlaceholder>
        }
      />
      {sheet?.name === 'dismiss' && (
        <DismissReportsSheet report={sheet.report} onClose={closeSheet} />
      )}
      {sheet?.name === 'hide' && <HideBuildSheet build={sheet.report.build} onClose={closeSheet} />}
    </Screen>
  );
}

const Segments = styled.View`
  padding: ${spacing.xs}px ${spacing.screen}px ${spacing.md}px;
`;
