import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { AppText } from '~/atoms/AppText';
import { RemoteImage } from '~/atoms/RemoteImage';
import { profileColors, type ProfileColorName } from '~/styles/profileColors';
import { palette, radii } from '~/styles/theme';

export type AvatarUser = {
  displayName: string;
  avatarUrl: string | null;
  profileColor: ProfileColorName;
};

type AvatarProps = { user: AvatarUser; size?: number };

/** Decorative. The initial stays under the image, so it shows during loading and after an error. */
export function Avatar({ user, size = 36 }: AvatarProps): ReactElement {
  const [initial = ''] = splitGraphemes(user.displayName.trim().toUpperCase());

  return (
    <Circle
      aria-hidden
      style={{ width: size, height: size, backgroundColor: profileColors[user.profileColor] }}>
      <AppText
        weight="semibold"
        allowFontScaling={false}
        style={{ color: palette.ink, fontSize: size * 0.4, lineHeight: size * 0.6 }}>
        {initial}
      </AppText>
      {user.avatarUrl !== null && (
        <RemoteImage url={user.avatarUrl} style={StyleSheet.absoluteFill} />
      )}
    </Circle>
  );
}

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  border-radius: ${radii.pill}px;
  overflow: hidden;
`;
