import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClippedFill } from '~/atoms/Flex';
import { IconButton } from '~/atoms/IconButton';
import { BuildGridSkeleton } from '~/components/builds/BuildGrid';
import { HeroHeader } from '~/components/layout/HeroHeader';
import { Screen } from '~/components/layout/Screen';
import { BuilderNotFoundState } from '~/components/profile/BuilderNotFoundState';
import { ProfileMenu } from '~/components/profile/ProfileMenu';
import { PROFILE_BANNER_HEIGHT, ProfileSummarySkeleton } from '~/components/profile/ProfileSummary';
import { ShareLinkButton } from '~/components/profile/ShareLinkButton';
import { QueryErrorState } from '~/components/states/QueryErrorState';
import { useProfilePage } from '~/hooks/profile/useProfilePage';
import { useHeroScroll } from '~/hooks/useHeroScroll';
import { ProfileContentView } from '~/views/profile/ProfileContentView';

type ProfileViewProps = {
  handle: string;
  isOwn: boolean;
  /** Absent in the Profile tab. */
  onBack?: () => void;
};

export function ProfileView({ handle, isOwn, onBack }: ProfileViewProps): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const page = useProfilePage(handle);
  const { isCollapsed, onScroll } = useHeroScroll(PROFILE_BANNER_HEIGHT);
  const { data: profile, error, isNotFound } = page.profileQuery;

  function renderContent(): ReactElement {
    if (isNotFound && onBack) {
      return <BuilderNotFoundState onBack={onBack} />;
    }
    if (profile) {
      return <ProfileContentView profile={profile} page={page} onScroll={onScroll} />;
    }
    return error ? (
      <QueryErrorState query={page.profileQuery} />
    ) : (
      <ClippedFill>
        <ProfileSummarySkeleton />
        <BuildGridSkeleton />
      </ClippedFill>
    );
  }

  return (
    <Screen edges={[]}>
      <HeroHeader
        title={profile?.displayName}
        isCollapsed={isCollapsed && profile !== undefined}
        onBack={onBack}
        actions={
          <>
            {profile && (
              <ShareLinkButton
                variant="overlay"
                label={t('share.action')}
                link={{ url: profile.shareUrl, title: profile.displayName }}
              />
            )}
            {isOwn ? (
              <IconButton
                icon="cog-outline"
                variant="overlay"
                label={t('settings')}
                onPress={() => navigation.navigate('Settings')}
              />
            ) : (
              profile && <ProfileMenu profile={profile} onBlocked={navigation.goBack} />
            )}
          </>
        }
      />
      {renderContent()}
    </Screen>
  );
}
