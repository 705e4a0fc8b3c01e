import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';

import { RemoteImage } from '~/atoms/RemoteImage';
import type { BuildPhoto } from '~/store/api';
import { applyOpacity, palette } from '~/styles/theme';

type PhotoHeroProps = PropsWithChildren<{ photo: BuildPhoto | undefined; height: number }>;

/** A dimmed source photo, dark in both schemes. It replaces the model until there is one. */
export function PhotoHero({ photo, height, children }: PhotoHeroProps): ReactElement {
  return (
    <Container style={{ height }}>
      {photo && (
        <>
          <RemoteImage url={photo.smallUrl} style={StyleSheet.absoluteFill} />
          <RemoteImage url={photo.url} style={StyleSheet.absoluteFill} />
        </>
      )}
      <Scrim />
      {children}
    </Container>
  );
}

const Container = styled.View`
  background-color: ${palette.ink};
  overflow: hidden;
`;

const Scrim = styled.View`
  position: absolute;
  inset: 0;
  background-color: ${applyOpacity(palette.ink, 0.5)};
`;
