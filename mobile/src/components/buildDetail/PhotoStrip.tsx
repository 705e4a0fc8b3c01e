import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';

import { Fill, Row } from '~/atoms/Flex';
import { PressableScale } from '~/atoms/PressableScale';
import { RemoteImage } from '~/atoms/RemoteImage';
import { SelectionOutline } from '~/atoms/forms/SelectionOutline';
import { StatusBadge } from '~/components/buildDetail/StatusBadge';
import { enumValues, type Angle, type BuildPhoto } from '~/store/api';
import { radii, spacing } from '~/styles/theme';

type PhotoStripProps = {
  photos: BuildPhoto[];
  onPress: (index: number) => void;
  /** Defaults to one for each angle, so that a photo's size does not depend on the photo count. */
  columnCount?: number;
  selectedIndex?: number;
  /** The photo that made the job fail. */
  failedAngle?: Angle | null;
};

export function PhotoStrip({
  photos,
  onPress,
  columnCount = enumValues.Angle.length,
  selectedIndex,
  failedAngle,
}: PhotoStripProps): ReactElement {
  const { t } = useTranslation(['build', 'common']);

  return (
    <Row $gap="sm">
      {photos.map(({ angle, smallUrl }, index) => (
        <Photo
          key={angle}
          aria-label={t(angle === failedAngle ? 'photos.failedLabel' : 'photos.label', {
            angle: t(`common:angles.${angle}`),
          })}
          aria-selected={index === selectedIndex}
          onPress={() => onPress(index)}>
          <RemoteImage url={smallUrl} style={StyleSheet.absoluteFill} />
          {index === selectedIndex && <SelectionOutline $isSelected $radius={radii.input} />}
          {angle === failedAngle && (
            <FailureOutline aria-hidden>
              <StatusBadge status="failed" isIconOnly />
            </FailureOutline>
          )}
        </Photo>
      ))}
      {Array.from({ length: columnCount - photos.length }, (_, index) => (
        <Fill key={index} />
      ))}
    </Row>
  );
}

const Photo = styled(PressableScale)`
  flex: 1;
  aspect-ratio: 1;
  border-radius: ${radii.input}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
  overflow: hidden;
`;

const FailureOutline = styled.View`
  flex: 1;
  align-items: flex-end;
  padding: ${spacing.xs}px;
  border: 2px solid ${({ theme }) => theme.colors.danger};
  border-radius: ${radii.input}px;
`;
