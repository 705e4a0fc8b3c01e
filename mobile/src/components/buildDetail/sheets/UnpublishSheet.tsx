import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationSheet } from '~/components/overlays/MutationSheet';
import { useUnpublishBuildMutation } from '~/store/api';

type UnpublishSheetProps = { buildId: string; onClose: () => void };

export function UnpublishSheet({ buildId, onClose }: UnpublishSheetProps): ReactElement {
  const { t } = useTranslation('build', { keyPrefix: 'unpublish' });
  const [unpublishBuild] = useUnpublishBuildMutation();

  return (
    <MutationSheet
      title={t('title')}
      message={t('message')}
      confirmLabel={t('action')}
      confirmIcon="earth-off"
      successMessage={t('done')}
      onSubmit={() => unpublishBuild({ id: buildId }).unwrap()}
      onClose={onClose}
    />
  );
}
