import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { BuildBackdrop } from '~/components/builds/BuildBackdrop';
import { SetThemeCover } from '~/components/discover/SetThemeCover';
import type { ThemeSummary } from '~/store/api';
import { getSetThemeStyle, type SetTheme } from '~/styles/setThemes';
import { spacing } from '~/styles/theme';

/** In points, below the status bar. */
export const SET_THEME_HERO_HEIGHT = 210;

type SetThemeHeroProps = {
  setTheme: SetTheme;
  /** Absent until the counts and the cover have loaded. */
  summary?: ThemeSummary;
};

export function SetThemeHero({ setTheme, summary }: SetThemeHeroProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { color, icon } = getSetThemeStyle(setTheme.slug);

  return (
    <Backdrop
      color={color}
      hasFloorShadow={false}
      style={{ minHeight: insets.top + SET_THEME_HERO_HEIGHT }}>
      <Cover
        slug={setTheme.slug}
        url={summary?.cover?.thumbnailUrl}
        iconSize={112}
        style={{ top: insets.top }}
      />
      <Icon name={icon} size={30} tint={color} />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {setTheme.name}
      </AppText>
      {summary && (
        <AppText variant="caption" color="textMuted">
          {t('counts.builds', { count: summary.buildCount })}
          {' · '}
          {t('counts.builders', { count: summary.builderCount })}
        </AppText>
      )}
    </Backdrop>
  );
}

const Backdrop = styled(BuildBackdrop)`
  align-items: flex-start;
  justify-content: flex-end;
  margin-bottom: ${spacing.sm}px;
  padding: ${spacing.screen}px;
`;

const Cover = styled(SetThemeCover)`
  right: ${spacing.sm}px;
  width: 48%;
  max-width: ${SET_THEME_HERO_HEIGHT}px;
  aspect-ratio: 1;
`;
