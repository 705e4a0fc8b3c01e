import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { Column } from '~/atoms/Flex';
import { IconButton } from '~/atoms/IconButton';
import type { ViewerTools } from '~/hooks/viewer/useViewerTools';
import { spacing } from '~/styles/theme';

/** On a shorter screen a column of buttons would cover the model. */
const MIN_COLUMN_SCREEN_HEIGHT = 740;

type ViewerToolbarProps = { tools: ViewerTools };

export function ViewerToolbar({ tools }: ViewerToolbarProps): ReactElement {
  const { t } = useTranslation('viewer');
  const isColumn = useWindowDimensions().height >= MIN_COLUMN_SCREEN_HEIGHT;

  return (
    <Container $gap="sm" style={{ flexDirection: isColumn ? 'column' : 'row' }}>
      <IconButton
        variant="overlay"
        icon="ruler"
        label={t('tools.dimensions')}
        isSelected={tools.areDimensionsShown}
        onPress={tools.toggleDimensions}
      />
      <IconButton
        variant="overlay"
        icon="rotate-360"
        label={t('tools.turntable')}
        isSelected={tools.isTurntableOn}
        onPress={tools.toggleTurntable}
      />
      <IconButton
        variant="overlay"
        icon="restore"
        label={t('tools.reset')}
        onPress={tools.resetView}
      />
    </Container>
  );
}

const Container = styled(Column)`
  align-self: flex-end;
  margin-right: ${spacing.screen}px;
`;
