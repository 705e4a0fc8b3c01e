import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { Column } from '~/atoms/Flex';
import { BackgroundSwatches } from '~/components/viewer/BackgroundSwatches';
import { BuildSizeSheet } from '~/components/viewer/BuildSizeSheet';
import { CustomColorSheet } from '~/components/viewer/CustomColorSheet';
import { DimensionLabels } from '~/components/viewer/DimensionLabels';
import { ModelCanvas } from '~/components/viewer/ModelCanvas';
import { OverlayPill } from '~/components/viewer/OverlayPill';
import { ViewerBackdrop } from '~/components/viewer/ViewerBackdrop';
import { ViewerHeader } from '~/components/viewer/ViewerHeader';
import { ViewerToolbar } from '~/components/viewer/ViewerToolbar';
import { useViewerBackground } from '~/hooks/viewer/useViewerBackground';
import { useViewerGesture } from '~/hooks/viewer/useViewerGesture';
import { useViewerTools } from '~/hooks/viewer/useViewerTools';
import type { Build } from '~/store/api';
import { getSetThemeStyle } from '~/styles/setThemes';
import { sizes, spacing } from '~/styles/theme';
import type { GuideMidpoints } from '~/viewer/ModelStage';
import type { Model } from '~/viewer/parseModel';

/** The swatches and one row of tools, with their margins. */
const FOOTER_HEIGHT = 150;

type ViewerReadyViewProps = {
  build: Build;
  linkToken?: string;
  model: Model;
  onError: (error: unknown) => void;
  onClose: () => void;
};

export function ViewerReadyView({
  build,
  linkToken,
  model,
  onError,
  onClose,
}: ViewerReadyViewProps): ReactElement {
  const { t } = useTranslation('viewer');
  const insets = useSafeAreaInsets();
  const background = useViewerBackground();
  const tools = useViewerTools(model);
  const gesture = useViewerGesture(tools.orbit);
  const guideMidpoints = useSharedValue<GuideMidpoints | null>(null);
  const [openSheetName, setOpenSheetName] = useState<'color' | 'size' | null>(null);
  const shownDimensions = tools.areDimensionsShown ? build.dimensions : null;
  const headerBottom = insets.top + sizes.header;
  const closeSheet = (): void => setOpenSheetName(null);

  return (
    <>
      <ViewerBackdrop themeSlug={build.theme}>
        <ModelCanvas
          title={build.title}
          model={model}
          orbit={tools.orbit}
          gesture={gesture}
          topInset={headerBottom + spacing.xxl}
          bottomInset={insets.bottom + FOOTER_HEIGHT}
          guideColor={shownDimensions ? background.theme.colors.text : undefined}
          onGuidesMove={(midpoints) => guideMidpoints.set(midpoints)}
          onError={onError}
        />
        {shownDimensions && (
          <DimensionLabels dimensions={shownDimensions} midpoints={guideMidpoints} />
        )}
        <ViewerHeader build={build} linkToken={linkToken} onClose={onClose} />
        <NoteSlot style={{ top: headerBottom }}>
          {!tools.hasInteracted && <OverlayPill label={t('gestureHint')} />}
          {shownDimensions && (
            <SizeNote
              isEstimated={shownDimensions.isEstimated}
              onCorrect={build.isOwn ? () => setOpenSheetName('size') : undefined}
            />
          )}
        </NoteSlot>
        <Footer $gap="md" style={{ bottom: insets.bottom + spacing.md }}>
          <ViewerToolbar tools={tools} />
          <BackgroundSwatches
            background={background}
            backdropColor={getSetThemeStyle(build.theme).color}
            onOpenPicker={() => setOpenSheetName('color')}
          />
        </Footer>
      </ViewerBackdrop>
      <BuildSizeSheet build={build} isOpen={openSheetName === 'size'} onClose={closeSheet} />
      {openSheetName === 'color' && (
        <CustomColorSheet
          initialColor={background.customColor}
          thumbnailUrl={build.smallThumbnailUrl}
          onConfirm={background.selectCustomColor}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

type SizeNoteProps = { isEstimated: boolean; onCorrect?: () => void };

function SizeNote({ isEstimated, onCorrect }: SizeNoteProps): ReactElement {
  const { t } = useTranslation('viewer');
  const source = t(isEstimated ? 'dimensions.estimated' : 'dimensions.measured');

  return onCorrect ? (
    <OverlayPill
      icon="pencil-outline"
      iconColor="accent"
      label={t('dimensions.correct', { source })}
      onPress={onCorrect}
    />
  ) : (
    <OverlayPill icon="information-outline" label={source} />
  );
}

const Footer = styled(Column)`
  position: absolute;
  right: 0;
  left: 0;
  pointer-events: box-none;
`;

const NoteSlot = styled.View`
  position: absolute;
  align-self: center;
  justify-content: center;
  min-height: ${sizes.target}px;
  pointer-events: box-none;
`;
