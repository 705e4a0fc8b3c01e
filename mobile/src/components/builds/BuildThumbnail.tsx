import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';

import { DecorationLayer } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { RemoteImage } from '~/atoms/RemoteImage';
import { BuildBackdrop } from '~/components/builds/BuildBackdrop';
import { getSetThemeStyle, type SetThemeSlug } from '~/styles/setThemes';

type BuildThumbnailProps = ViewProps & {
  themeSlug: SetThemeSlug;
  /** The transparent render. The set theme's icon replaces it when null or when loading fails. */
  url: string | null;
};

/** A render on its backdrop. `style` sets the size and radius; `children` render on top. */
export function BuildThumbnail({
  themeSlug,
  url,
  children,
  ...viewProps
}: BuildThumbnailProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { color, icon } = getSetThemeStyle(themeSlug);
  const hasImage = url !== null && url !== failedUrl;

  return (
    <BuildBackdrop color={color} hasFloorShadow={hasImage} {...viewProps}>
      <Center>
        {hasImage ? (
          <Render url={url} contentFit="contain" onError={() => setFailedUrl(url)} />
        ) : (
          <Icon name={icon} size={36} tint={color} />
        )}
      </Center>
      {children}
    </BuildBackdrop>
  );
}

const Center = styled(DecorationLayer)`
  align-items: center;
  justify-content: center;
`;

const Render = styled(RemoteImage)`
  width: 90%;
  height: 90%;
`;
