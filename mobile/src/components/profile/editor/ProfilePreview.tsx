import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Column, Fill, Row } from '~/atoms/Flex';
import { ProfileBanner } from '~/components/profile/ProfileBanner';
import { AvatarButton } from '~/components/profile/editor/AvatarButton';
import { SetThemeMark } from '~/components/setThemes/SetThemeMark';
import type { ProfileForm } from '~/hooks/profile/useProfileForm';
import { radii, spacing } from '~/styles/theme';
import { normalizeHandle } from '~/utils/profile/handles';

type ProfilePreviewProps = { form: ProfileForm };

/** Shows the form's unsaved values as the top of a profile. */
export function ProfilePreview({ form }: ProfilePreviewProps): ReactElement {
  const { t } = useTranslation('profile');
  const [typedName, typedHandle, profileColor, bannerPattern, favoriteThemes] = useWatch({
    control: form.control,
    name: ['displayName', 'handle', 'profileColor', 'bannerPattern', 'favoriteThemes'],
  });
  const displayName = typedName.trim();

  return (
    <Column>
      <Banner color={profileColor} pattern={bannerPattern}>
        {favoriteThemes.map((slug) => (
          <SetThemeMark key={slug} slug={slug} />
        ))}
      </Banner>
      <Identity $gap="sm">
        <AvatarButton user={{ displayName, profileColor }} avatar={form.avatar} />
        <Names>
          <AppText
            variant="subheading"
            color={displayName ? 'text' : 'textMuted'}
            numberOfLines={1}>
            {displayName || t('displayName.placeholder')}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {`@${normalizeHandle(typedHandle) || t('handle.placeholder')}`}
          </AppText>
        </Names>
      </Identity>
    </Column>
  );
}

const Banner = styled(ProfileBanner)`
  flex-direction: row;
  align-items: flex-start;
  justify-content: flex-end;
  gap: ${spacing.xs}px;
  height: 100px;
  padding: 10px;
  border-radius: ${radii.card}px;
`;

const Identity = styled(Row)`
  align-items: flex-start;
  margin: -36px ${spacing.md}px 0;
`;

const Names = styled(Fill)`
  margin-top: 42px;
`;
