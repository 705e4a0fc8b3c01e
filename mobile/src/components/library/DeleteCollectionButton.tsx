import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Column } from '~/atoms/Flex';
import { MutationSheet } from '~/components/overlays/MutationSheet';
import { useDeleteCollectionMutation, type Collection } from '~/store/api';

type DeleteCollectionButtonProps = { collection: Collection; onDeleted: () => void };

export function DeleteCollectionButton({
  collection: { id, name, buildCount },
  onDeleted,
}: DeleteCollectionButtonProps): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'collection.delete' });
  const [deleteCollection] = useDeleteCollectionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const note = t('note', { count: buildCount });

  return (
    <Column $gap="sm">
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('action')}
        onPress={() => setIsConfirming(true)}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {note}
      </AppText>
      {isConfirming && (
        <MutationSheet
          isDestructive
          title={t('title', { name })}
          message={note}
          confirmLabel={t('action')}
          confirmIcon="trash-can-outline"
          successMessage={t('done')}
          onSubmit={() => deleteCollection({ id }).unwrap()}
          onSuccess={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
