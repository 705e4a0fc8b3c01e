import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildMenuSheet } from '~/components/buildDetail/sheets/BuildMenuSheet';
import { DeleteBuildsSheet } from '~/components/buildDetail/sheets/DeleteBuildsSheet';
import { MoveBuildsSheet } from '~/components/buildDetail/sheets/MoveBuildsSheet';
import { DraftMenuSheet } from '~/components/drafts/DraftMenuSheet';
import { useOwnBuildActions } from '~/hooks/build/useOwnBuildActions';
import type { MyBuildsProps } from '~/hooks/library/useMyBuilds';
import type { BuildItem } from '~/utils/library/libraryItems';

export function LibrarySheets({ myBuilds }: MyBuildsProps): ReactElement {
  const { sheet, setSheet, endSelection } = myBuilds;
  const items = myBuilds.items.filter(({ id }) => sheet?.itemIds.includes(id));
  const sheetName = items.length > 0 ? sheet?.name : undefined;
  const menuItem = sheetName === 'menu' ? items[0] : undefined;
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <DraftMenuSheet
        draftId={menuItem?.kind === 'draft' ? menuItem.id : null}
        onClose={closeSheet}
      />
      {menuItem?.kind === 'build' && <TileMenuSheet build={menuItem} myBuilds={myBuilds} />}
      {sheetName === 'move' && (
        <MoveBuildsSheet items={items} onClose={closeSheet} onMoved={endSelection} />
      )}
      {sheetName === 'delete' && (
        <DeleteBuildsSheet items={items} onClose={closeSheet} onDeleted={endSelection} />
      )}
    </>
  );
}

function TileMenuSheet({ build, myBuilds }: MyBuildsProps & { build: BuildItem }): ReactElement {
  const { t } = useTranslation('build');
  const { setSheet, startSelection } = myBuilds;
  const itemIds = [build.id];
  const actions = useOwnBuildActions(build, {
    extraActions: [
      {
        icon: 'checkbox-multiple-marked-outline',
        label: t('menu.select'),
        onPress: () => startSelection(itemIds),
      },
    ],
    onMove: () => setSheet({ name: 'move', itemIds }),
    onDelete: () => setSheet({ name: 'delete', itemIds }),
  });

  return <BuildMenuSheet title={build.title} actions={actions} onClose={() => setSheet(null)} />;
}
