import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { LockMark } from '~/components/sharing/LockMark';
import { useOpenAr } from '~/hooks/ar/useOpenAr';
import type { Build } from '~/store/api';

type ViewerHeaderProps = { build: Build; linkToken?: string; onClose: () => void };

export function ViewerHeader({ build, linkToken, onClose }: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { isLocked, openAr } = useOpenAr({ buildId: build.id, linkToken });
  const label = t('actions.viewInAr');

  const arButton = (
    <View>
      <IconButton
        variant="overlay"
        icon="cube-scan"
        label={isLocked ? t('actions.locked', { label }) : label}
        onPress={openAr}
      />
      {isLocked && <LockMark offset={-4} />}
    </View>
  );

  return (
    <ScreenHeader
      isOverlay
      backKind="close"
      title={build.title}
      onBack={onClose}
      actions={arButton}
    />
  );
}
