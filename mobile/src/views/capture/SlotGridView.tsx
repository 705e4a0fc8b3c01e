import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { PhotoSlot } from '~/components/capture/PhotoSlot';
import type { PhotoSlots } from '~/hooks/capture/usePhotoSlots';
import type { Angle } from '~/store/api';
import { spacing } from '~/styles/theme';

type SlotGridViewProps = {
  slots: PhotoSlots;
  hasHint: boolean;
  onOpenSlot: (angle: Angle) => void;
};

/** Two columns. With an odd count of slots, the hint takes the remaining cell. */
export function SlotGridView({ slots, hasHint, onOpenSlot }: SlotGridViewProps): ReactElement {
  const { t } = useTranslation('capture');
  const { angles, draft, importingAngles, photos, refusals } = slots;
  const { width: windowWidth } = useWindowDimensions();
  const size = Math.floor((windowWidth - 2 * spacing.screen - spacing.md) / 2);
  const nextAngle = angles.find((angle) => !photos[angle]);
  const isHintInCell = angles.length % 2 === 1;

  function getError(angle: Angle): string | undefined {
    if (photos[angle]) {
      return draft?.problem?.angle === angle ? t('slots.replace') : undefined;
    }
    const refusal = refusals.find((item) => item.angle === angle);
    return refusal && t(`refusals.${refusal.reason}.label`);
  }

  return (
    <Grid>
      {angles.map((angle) => (
        <PhotoSlot
          key={angle}
          angle={angle}
          photo={photos[angle]}
          size={size}
          error={getError(angle)}
          isNext={angle === nextAngle}
          isImporting={importingAngles.includes(angle)}
          isDisabled={slots.isImporting}
          onPress={() => onOpenSlot(angle)}
        />
      ))}
      {hasHint && (
        <Hint style={isHintInCell ? { width: size } : { width: '100%', flexDirection: 'row' }}>
          <Icon name="white-balance-sunny" size={20} color="warning" />
          <HintText variant="caption" color="textMuted" align={isHintInCell ? 'center' : 'left'}>
            {t('hint')}
          </HintText>
        </Hint>
      )}
    </Grid>
  );
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.md}px;
`;

const Hint = styled.View`
  align-items: center;
  justify-content: center;
  gap: 10px;
`;

const HintText = styled(AppText)`
  flex-shrink: 1;
`;
