import type { ReactElement } from 'react';

import { HideBuildSheet } from '~/components/buildDetail/HideBuildSheet';
import { BuildMenuSheet } from '~/components/buildDetail/sheets/BuildMenuSheet';
import { DeleteBuildsSheet } from '~/components/buildDetail/sheets/DeleteBuildsSheet';
import { MoveBuildsSheet } from '~/components/buildDetail/sheets/MoveBuildsSheet';
import { PublishSheet } from '~/components/buildDetail/sheets/PublishSheet';
import { ReportSheet } from '~/components/buildDetail/sheets/ReportSheet';
import { UnpublishSheet } from '~/components/buildDetail/sheets/UnpublishSheet';
import { BuildSizeSheet } from '~/components/viewer/BuildSizeSheet';
import type { BuildViewProps } from '~/hooks/build/useBuildDetail';
import { useBuildDetailActions } from '~/hooks/build/useBuildDetailActions';
import { toBuildItem } from '~/utils/library/libraryItems';

export function BuildDetailSheets({ build, detail }: BuildViewProps): ReactElement | null {
  const { openSheetName, openSheet, closeSheet, closeDeletedBuild, linkToken } = detail;
  const actions = useBuildDetailActions(build, openSheet);
  const items = [toBuildItem(build)];

  switch (openSheetName) {
    case 'menu':
      return <BuildMenuSheet title={build.title} actions={actions} onClose={closeSheet} />;
    case 'move':
      return <MoveBuildsSheet items={items} onClose={closeSheet} />;
    case 'size':
      return <BuildSizeSheet isOpen build={build} onClose={closeSheet} />;
    case 'publish':
      return <PublishSheet build={build} onClose={closeSheet} />;
    case 'unpublish':
      return <UnpublishSheet buildId={build.id} onClose={closeSheet} />;
    case 'delete':
      return <DeleteBuildsSheet items={items} onClose={closeSheet} onDeleted={closeDeletedBuild} />;
    case 'report':
      return <ReportSheet buildId={build.id} linkToken={linkToken} onClose={closeSheet} />;
    case 'hide':
      return <HideBuildSheet build={build} onClose={closeSheet} />;
    case null:
      return null;
  }
}
