import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Row } from '~/atoms/Flex';
import { PressableScale, type PressableScaleProps } from '~/atoms/PressableScale';
import { RemoteImage } from '~/atoms/RemoteImage';
import { SelectionMark } from '~/atoms/forms/SelectionMark';
import { SelectionOutline } from '~/atoms/forms/SelectionOutline';
import { BuildThumbnail } from '~/components/builds/BuildThumbnail';
import type { SetThemeSlug } from '~/styles/setThemes';
import { radii, spacing } from '~/styles/theme';

export const TILE_ASPECT_RATIO = 1.15;

type BuildTileProps = Omit<PressableScaleProps, 'children'> & {
  title: string;
  subtitle: string;
  themeSlug: SetThemeSlug;
  thumbnailUrl: string | null;
  /** A source photo, shown dimmed while `thumbnailUrl` is null. */
  photoUrl?: string | null;
  /** Top left of the image. */
  badge?: ReactNode;
  /** Top right of the image. */
  marks?: ReactNode;
  /** Along the bottom of the image, such as a progress bar. */
  footer?: ReactNode;
  /** When defined, the tile is a checkbox and its state replaces `marks`. */
  isSelected?: boolean;
};

export function BuildTile({
  title,
  subtitle,
  themeSlug,
  thumbnailUrl,
  photoUrl = null,
  badge,
  marks,
  footer,
  isSelected,
  ...pressableProps
}: BuildTileProps): ReactElement {
  const isSelectable = isSelected !== undefined;

  return (
    <PressableScale
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={`${title}, ${subtitle}`}
      {...pressableProps}>
      <Thumbnail themeSlug={themeSlug} url={thumbnailUrl}>
        {thumbnailUrl === null && photoUrl !== null && (
          <>
            <RemoteImage url={photoUrl} style={StyleSheet.absoluteFill} />
            <Scrim />
          </>
        )}
        <Row $gap="xs">
          <BadgeSlot>{badge}</BadgeSlot>
          {isSelectable ? (
            <MarkCircle>
              <SelectionMark isSelected={isSelected} />
            </MarkCircle>
          ) : (
            marks
          )}
        </Row>
        {footer}
        {isSelected && <SelectionOutline $isSelected $radius={radii.card} />}
      </Thumbnail>
      <AppText variant="label" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={2}>
        {subtitle}
      </AppText>
    </PressableScale>
  );
}

const Thumbnail = styled(BuildThumbnail)`
  justify-content: space-between;
  aspect-ratio: ${TILE_ASPECT_RATIO};
  margin-bottom: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.sm}px ${spacing.md}px;
  border-radius: ${radii.card}px;
`;

const Scrim = styled.View`
  position: absolute;
  inset: 0;
  background-color: ${({ theme }) => theme.colors.scrim};
  opacity: 0.75;
`;

const BadgeSlot = styled(Row)`
  flex: 1;
`;

const MarkCircle = styled.View`
  padding: 2px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.overlay};
`;
