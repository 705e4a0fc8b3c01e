import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { Fill, Row } from '~/atoms/Flex';
import { ScreenFooter } from '~/components/layout/ScreenFooter';
import { useMoveBuilds } from '~/hooks/build/useMoveBuilds';
import type { MyBuildsProps } from '~/hooks/library/useMyBuilds';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { Collection } from '~/store/api';

export function SelectionFooter({ myBuilds }: MyBuildsProps): ReactElement {
  const { t } = useTranslation(['library', 'build', 'common']);
  const isOnline = useIsOnline();
  const { moveBuilds, isMoving } = useMoveBuilds();
  const { selectedItems, targetCollection, setSheet } = myBuilds;
  const itemIds = selectedItems.map(({ id }) => id);
  const requiresConnection = selectedItems.some(({ kind }) => kind === 'build');
  const isDisabled = itemIds.length === 0 || (requiresConnection && !isOnline);

  async function addToCollection(collection: Collection): Promise<void> {
    if (await moveBuilds(selectedItems, collection)) {
      myBuilds.endSelection();
      myBuilds.changeFilters({ collectionId: collection.id });
    }
  }

  return (
    <ScreenFooter>
      {targetCollection ? (
        <Button
          isCompact
          icon="folder-move-outline"
          label={t('collection.addTo', { name: targetCollection.name })}
          isDisabled={isDisabled}
          isLoading={isMoving}
          onPress={() => addToCollection(targetCollection)}
        />
      ) : (
        <Row $gap="md">
          <Fill>
            <Button
              isCompact
              icon="folder-move-outline"
              label={t('build:menu.move')}
              isDisabled={isDisabled}
              onPress={() => setSheet({ name: 'move', itemIds })}
            />
          </Fill>
          <Fill>
            <Button
              isCompact
              variant="danger"
              icon="trash-can-outline"
              label={t('common:actions.delete')}
              isDisabled={isDisabled}
              onPress={() => setSheet({ name: 'delete', itemIds })}
            />
          </Fill>
        </Row>
      )}
    </ScreenFooter>
  );
}
