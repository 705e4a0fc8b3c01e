import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { DecorationLayer } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { RemoteImage } from '~/atoms/RemoteImage';
import { getSetThemeStyle, type SetThemeSlug } from '~/styles/setThemes';
import { applyOpacity } from '~/styles/theme';

type SetThemeCoverProps = {
  slug: SetThemeSlug;
  /** The cover build's thumbnail. Without one, a faint icon of `iconSize` points is shown. */
  url: string | null | undefined;
  iconSize: number;
  /** Position and size within the parent. */
  style?: StyleProp<ViewStyle>;
};

export function SetThemeCover({ slug, url, iconSize, style }: SetThemeCoverProps): ReactElement {
  const { color, icon } = getSetThemeStyle(slug);

  return (
    <DecorationLayer>
      <Frame style={style}>
        {url ? (
          <RemoteImage url={url} contentFit="contain" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={icon} size={iconSize} tint={applyOpacity(color, 0.3)} />
        )}
      </Frame>
    </DecorationLayer>
  );
}

const Frame = styled.View`
  position: absolute;
  align-items: center;
  justify-content: center;
`;
