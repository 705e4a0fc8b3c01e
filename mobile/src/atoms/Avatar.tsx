import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { RemoteImage } from '~/atoms/RemoteImage';
import { profileColors, type ProfileColorName } from '~/styles/profileColors';
import { applyOpacity, palette, radii } from '~/styles/theme';

export type AvatarUser = {
  displayName: string;
  avatarUrl: string | null;
  profileColor: ProfileColorName;
};

type AvatarProps = {
  user: AvatarUser;
  size?: number;
  /** Lightens the fill, to stand out from a banner of the same colour. */
  isPale?: boolean;
};

/** Decorative. The initial stays under the image, so it shows during loading and after an error. */
export function Avatar({ user, size = 36, isPale = false }: AvatarProps): ReactElement {
  const [initial = ''] = splitGraphemes(user.displayName.trim().toUpperCase());

  return (
    <Circle
      aria-hidden
      style={{ width: size, height: size, backgroundColor: profileColors[user.profileColor] }}>
      {isPale && <Tint />}
      {initial === '' ? (
        <Icon name="account" size={size * 0.55} tint={palette.ink} />
      ) : (
        <AppText
          weight="semibold"
          allowFontScaling={false}
          style={{ color: palette.ink, fontSize: size * 0.4, lineHeight: size * 0.6 }}>
          {initial}
        </AppText>
      )}
      {user.avatarUrl !== null && (
        <RemoteImage url={user.avatarUrl} style={StyleSheet.absoluteFill} />
      )}
    </Circle>
  );
}

const Tint = styled.View`
  position: absolute;
  inset: 0;
  background-color: ${applyOpacity(palette.white, 0.45)};
`;

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  border-radius: ${radii.pill}px;
  overflow: hidden;
`;
