import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Column } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { BuildBackdrop } from '~/components/builds/BuildBackdrop';
import { SetThemeCover } from '~/components/discover/SetThemeCover';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import type { ThemeSummary } from '~/store/api';
import { getSetThemeStyle } from '~/styles/setThemes';
import { applyOpacity, radii, spacing } from '~/styles/theme';

export const SET_THEME_TILE_HEIGHT = 120;
const COVER_HEIGHT = 70;

type SetThemeTileProps = { setTheme: ThemeSummary };

export function SetThemeTile({ setTheme }: SetThemeTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openSetTheme } = useCommunityNavigation();
  const { slug, name, buildCount, cover } = setTheme;
  const { color, icon } = getSetThemeStyle(slug);
  const countText = t('counts.builds', { count: buildCount });

  return (
    <PressableScale
      role="link"
      aria-label={`${name}, ${countText}`}
      onPress={() => openSetTheme(slug)}>
      <Backdrop color={colors.surface} hasFloorShadow={false}>
        <LinearGradient
          colors={[applyOpacity(color, 0.06), applyOpacity(color, 0.5)]}
          start={{ x: 0, y: 0.2 }}
          end={{ x: 1, y: 0.8 }}
          style={StyleSheet.absoluteFill}
        />
        <Cover slug={slug} url={cover?.smallThumbnailUrl} iconSize={56} />
        <IconSlot>
          <Icon name={icon} tint={color} />
        </IconSlot>
        <Column>
          <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {name}
          </AppText>
          <Count variant="caption">{countText}</Count>
        </Column>
      </Backdrop>
    </PressableScale>
  );
}

const Backdrop = styled(BuildBackdrop)`
  align-items: flex-start;
  justify-content: space-between;
  min-height: ${SET_THEME_TILE_HEIGHT}px;
  padding: ${spacing.md}px ${spacing.md}px 10px;
  border-radius: ${radii.card}px;
`;

// Keeps the name below the cover at any text size.
const IconSlot = styled.View`
  height: ${COVER_HEIGHT - 10}px;
`;

const Cover = styled(SetThemeCover)`
  top: ${spacing.xs}px;
  right: 6px;
  width: 50%;
  height: ${COVER_HEIGHT}px;
`;

// `textMuted` falls below 4.5:1 on the brighter tints.
const Count = styled(AppText)`
  opacity: 0.8;
`;
