import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { Icon } from '~/atoms/Icon';
import { DraftImage } from '~/components/drafts/DraftImage';
import type { DraftPhoto } from '~/store/drafts/Draft';
import { radii } from '~/styles/theme';

type DraftThumbnailProps = {
  photo: DraftPhoto | undefined;
  /** Accessibility label. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** A square whose width comes from `style`. */
export function DraftThumbnail({ photo, label, style }: DraftThumbnailProps): ReactElement {
  return (
    <Frame style={style}>
      {photo ? (
        <DraftImage photo={photo} label={label} />
      ) : (
        <Icon name="camera-outline" color="textMuted" />
      )}
    </Frame>
  );
}

const Frame = styled.View`
  align-items: center;
  justify-content: center;
  aspect-ratio: 1;
  border-radius: ${radii.input}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
  overflow: hidden;
`;
