import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '~/atoms/Flex';
import { ActionTile } from '~/components/sharing/ActionTile';
import { BuildShareSheet } from '~/components/sharing/BuildShareSheet';
import { useOpenAr } from '~/hooks/ar/useOpenAr';
import { useBuildExport } from '~/hooks/sharing/useBuildExport';
import type { Build } from '~/store/api';

type BuildActionsProps = { build: Build; linkToken?: string };

/** View in AR, Export GLB and Share link, for a ready build. */
export function BuildActions({ build, linkToken }: BuildActionsProps): ReactElement {
  const { t } = useTranslation('sharing');
  const arEntry = useOpenAr({ buildId: build.id, linkToken });
  const buildExport = useBuildExport(build, linkToken);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);

  return (
    <Row $gap="sm">
      <ActionTile
        icon="cube-scan"
        label={t('actions.viewInAr')}
        isLocked={arEntry.isLocked}
        onPress={arEntry.openAr}
      />
      <ActionTile
        icon={buildExport.isAllowed ? 'tray-arrow-down' : 'download-off-outline'}
        label={t('actions.exportGlb')}
        isLocked={buildExport.isLocked}
        isUnavailable={!buildExport.isAllowed}
        progress={buildExport.progress}
        onPress={buildExport.exportBuild}
      />
      <ActionTile
        icon="link-variant"
        label={t('actions.shareLink')}
        onPress={() => setIsShareSheetOpen(true)}
      />
      <BuildShareSheet
        build={build}
        linkToken={linkToken}
        isOpen={isShareSheetOpen}
        onClose={() => setIsShareSheetOpen(false)}
      />
    </Row>
  );
}
