import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Badge } from '~/atoms/Badge';
import { Row } from '~/atoms/Flex';
import { PressableScale } from '~/atoms/PressableScale';
import { DraftImage } from '~/components/drafts/DraftImage';
import { OrbitIllustration } from '~/components/states/OrbitIllustration';
import type { Angle } from '~/store/api';
import type { DraftPhoto } from '~/store/drafts/Draft';
import { type ColorName, radii, spacing } from '~/styles/theme';

type PhotoSlotProps = {
  angle: Angle;
  photo: DraftPhoto | undefined;
  /** In points. Large text makes an empty slot taller than this. */
  size: number;
  /** A few words on why the slot needs another photo. */
  error: string | undefined;
  /** Highlights the empty slot to fill next. */
  isNext: boolean;
  isImporting: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function PhotoSlot(props: PhotoSlotProps): ReactElement {
  const { angle, photo, size, error, isImporting, isDisabled, onPress } = props;
  const { t } = useTranslation('capture');
  const idleState = error ?? (photo ? t('slots.filled') : t('slots.empty'));

  return (
    <Container
      aria-label={`${t(`slots.name.${angle}`)}, ${isImporting ? t('slots.importing') : idleState}`}
      aria-busy={isDisabled}
      disabled={isDisabled}
      onPress={onPress}
      style={{ width: size, minHeight: size }}>
      {photo && !isImporting ? <FilledContent {...props} /> : <EmptyContent {...props} />}
    </Container>
  );
}

function FilledContent({ angle, photo, error }: PhotoSlotProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <DraftImage photo={photo} />
      <BadgeRow>
        {error === undefined ? (
          <Badge label={t(`angles.${angle}`)} icon="check-circle" iconColor="success" />
        ) : (
          <Badge label={error} icon="alert-circle" iconColor="danger" />
        )}
      </BadgeRow>
    </>
  );
}

function EmptyContent({ angle, size, error, isNext, isImporting }: PhotoSlotProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { colors } = useTheme();
  const hasError = error !== undefined && !isImporting;
  const highlightColor = hasError ? 'danger' : 'accent';

  return (
    <Placeholder $borderColor={hasError || isNext ? highlightColor : 'track'}>
      {isImporting ? (
        <Spinner aria-hidden color={colors.accent} />
      ) : (
        <OrbitIllustration angle={angle} width={size * 0.55} color={highlightColor} />
      )}
      <AppText weight="semibold">{t(`common:angles.${angle}`)}</AppText>
      <AppText variant="caption" color={hasError ? 'danger' : 'textMuted'} align="center">
        {isImporting ? t('slots.importing') : (error ?? t(`slots.caption.${angle}`))}
      </AppText>
    </Placeholder>
  );
}

const Container = styled(PressableScale)`
  justify-content: flex-end;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
  overflow: hidden;
`;

const BadgeRow = styled(Row)`
  padding: ${spacing.sm}px;
`;

const Placeholder = styled.View<{ $borderColor: ColorName }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: ${spacing.sm}px ${spacing.xs}px;
  border: 1px dashed ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${radii.card}px;
`;

const Spinner = styled(ActivityIndicator)`
  margin: ${spacing.md}px;
`;
