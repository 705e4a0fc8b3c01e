import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '~/atoms/Flex';
import { IconButton } from '~/atoms/IconButton';
import type { ViewerTools } from '~/hooks/viewer/useViewerTools';

type ViewerToolbarProps = { tools: ViewerTools };

export function ViewerToolbar({ tools }: ViewerToolbarProps): ReactElement {
  const { t } = useTranslation('viewer');

  return (
    <Column $gap="sm">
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
    </Column>
  );
}
