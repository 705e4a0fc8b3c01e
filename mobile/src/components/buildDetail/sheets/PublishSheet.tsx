import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '~/atoms/forms/SwitchRow';
import { ListGroup } from '~/atoms/lists/ListGroup';
import { PublishPreview } from '~/components/buildDetail/sheets/PublishPreview';
import { MutationSheet } from '~/components/overlays/MutationSheet';
import { Notice } from '~/components/states/Notice';
import { useAccount } from '~/hooks/useAccount';
import { usePublishBuildMutation, type Build } from '~/store/api';

type PublishSheetProps = { build: Build; onClose: () => void };

/** Publishes a build, or changes the options of a published one. */
export function PublishSheet({ build, onClose }: PublishSheetProps): ReactElement {
  const { t } = useTranslation(['build', 'common']);
  const { publishDefaults } = useAccount();
  const [publishBuild] = usePublishBuildMutation();
  const { isPublished, collection } = build;
  const initialOptions = isPublished ? build : publishDefaults;
  const [showPhotos, setShowPhotos] = useState(initialOptions.showPhotos);
  const [allowExport, setAllowExport] = useState(initialOptions.allowExport);

  return (
    <MutationSheet
      title={t(isPublished ? 'publish.settingsTitle' : 'publish.title')}
      message={t('publish.message')}
      confirmLabel={t(isPublished ? 'common:actions.save' : 'publish.action')}
      confirmIcon={isPublished ? undefined : 'earth'}
      successMessage={t(isPublished ? 'publish.saved' : 'publish.published')}
      onSubmit={() => publishBuild({ id: build.id, body: { showPhotos, allowExport } }).unwrap()}
      onClose={onClose}>
      <PublishPreview build={build} showPhotos={showPhotos} />
      <ListGroup>
        <SwitchRow
          label={t('publish.showPhotos')}
          description={t('publish.showPhotosDescription')}
          value={showPhotos}
          onChange={setShowPhotos}
        />
        <SwitchRow
          label={t('publish.allowExport')}
          description={t('publish.allowExportDescription')}
          value={allowExport}
          onChange={setAllowExport}
        />
      </ListGroup>
      {collection?.visibility === 'private' && (
        <Notice
          icon="lock-outline"
          tone="accent"
          message={t('publish.privateCollectionNote', { name: collection.name })}
        />
      )}
    </MutationSheet>
  );
}
