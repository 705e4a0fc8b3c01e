import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/states/EmptyState';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';

type NothingPublishedStateProps = {
  subject: 'builds' | 'collections' | 'collectionBuilds';
  handle: string;
  isOwn: boolean;
};

/** The empty state of one builder's public list. */
export function NothingPublishedState({
  subject,
  handle,
  isOwn,
}: NothingPublishedStateProps): ReactElement {
  const { t } = useTranslation('profile');
  const { openTab } = useCommunityNavigation();
  const viewer = isOwn ? 'own' : 'other';

  return (
    <EmptyState
      icon={subject === 'collections' ? 'folder-multiple-outline' : undefined}
      title={t(`empty.${subject}.title`)}
      message={t(`empty.${subject}.${viewer}`, { handle })}
      action={{
        label: t(`empty.action.${viewer}`),
        onPress: () => openTab(isOwn ? 'MyBuilds' : 'Explore'),
      }}
    />
  );
}
