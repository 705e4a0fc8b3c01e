import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { PressableScale } from '~/atoms/PressableScale';
import { DraftThumbnail } from '~/components/drafts/DraftThumbnail';
import type { Angle } from '~/store/api';
import type { DraftPhoto } from '~/store/drafts/Draft';
import { radii, spacing } from '~/styles/theme';

type SavedPhotoButtonProps = { angle: Angle; photo: DraftPhoto | undefined; onRetake: () => void };

/** Confirms the photo that was just taken, and goes back to its slot. */
export function SavedPhotoButton({ angle, photo, onRetake }: SavedPhotoButtonProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const confirmation = t('camera.saved', { angle: t(`common:angles.${angle}`) });

  return (
    <Container aria-label={`${confirmation}, ${t('slots.retake')}`} onPress={onRetake}>
      <Thumbnail photo={photo} />
      <AppText variant="caption" weight="medium">
        {confirmation}
      </AppText>
      <AppText variant="caption" weight="semibold" color="accent">
        {t('slots.retake')}
      </AppText>
    </Container>
  );
}

const Container = styled(PressableScale)`
  flex-direction: row;
  align-items: center;
  align-self: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.xs}px ${spacing.lg}px ${spacing.xs}px ${spacing.xs}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.overlay};
`;

const Thumbnail = styled(DraftThumbnail)`
  width: 36px;
  border-radius: ${radii.pill}px;
`;
