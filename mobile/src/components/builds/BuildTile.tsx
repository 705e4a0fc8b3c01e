import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { styled, ThemeProvider } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Row } from '~/atoms/Flex';
import { IconButton } from '~/atoms/IconButton';
import { PressableScale, type PressableScaleProps } from '~/atoms/PressableScale';
import { RemoteImage } from '~/atoms/RemoteImage';
import { SelectionMark } from '~/atoms/forms/SelectionMark';
import { SelectionOutline } from '~/atoms/forms/SelectionOutline';
import { BuildThumbnail } from '~/components/builds/BuildThumbnail';
import type { SetThemeSlug } from '~/styles/setThemes';
import { darkTheme, radii, spacing } from '~/styles/theme';

export const TILE_ASPECT_RATIO = 1.15;

type BuildTileProps = Omit<PressableScaleProps, 'children'> & {
  title: string;
  subtitle: string;
  maxSubtitleLineCount?: number;
  themeSlug: SetThemeSlug;
  thumbnailUrl: string | null;
  /** A source photo, shown dimmed while `thumbnailUrl` is null. */
  photoUrl?: string | null;
  /** Top left of the image. */
  badge?: ReactNode;
  /** Top right of the image. */
  marks?: ReactNode;
  /** Along the bottom of the dimmed photo, in the dark theme, such as a progress bar. */
  footer?: ReactNode;
  /** When defined, the tile is a checkbox and its state replaces `marks`. */
  isSelected?: boolean;
  /** Adds a menu button beside the title. A long press calls it too. */
  onOpenMenu?: () => void;
};

export function BuildTile({
  title,
  subtitle,
  maxSubtitleLineCount = 2,
  themeSlug,
  thumbnailUrl,
  photoUrl = null,
  badge,
  marks,
  footer,
  isSelected,
  onOpenMenu,
  ...pressableProps
}: BuildTileProps): ReactElement {
  const { t } = useTranslation();
  const isSelectable = isSelected !== undefined;

  return (
    <View>
      <PressableScale
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={`${title}, ${subtitle}`}
        onLongPress={onOpenMenu}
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
          <ThemeProvider theme={darkTheme}>{footer}</ThemeProvider>
          {isSelected && <SelectionOutline $isSelected $radius={radii.card} />}
        </Thumbnail>
        <AppText
          variant="label"
          numberOfLines={1}
          style={onOpenMenu && { marginRight: spacing.lg }}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={maxSubtitleLineCount}>
          {subtitle}
        </AppText>
      </PressableScale>
      {onOpenMenu && (
        <MenuLayer>
          <ThumbnailSpacer />
          <MenuButton
            variant="plain"
            icon="dots-vertical"
            color="textMuted"
            label={t('actions.moreFor', { title })}
            onPress={onOpenMenu}
          />
        </MenuLayer>
      )}
    </View>
  );
}

const Thumbnail = styled(BuildThumbnail)`
  justify-content: space-between;
  aspect-ratio: ${TILE_ASPECT_RATIO};
  margin-bottom: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.sm}px ${spacing.md}px;
  border-radius: ${radii.card}px;
`;

// A sibling of the tile, because screen readers cannot reach a button inside another.
const MenuLayer = styled.View`
  position: absolute;
  inset: 0;
  pointer-events: box-none;
`;

const ThumbnailSpacer = styled.View`
  aspect-ratio: ${TILE_ASPECT_RATIO};
  pointer-events: none;
`;

// The margins align the icon, not its larger target, with the title and the tile's edge.
const MenuButton = styled(IconButton)`
  align-self: flex-end;
  margin: -${spacing.xs}px -${spacing.md}px 0 0;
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
