import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationSheet } from '~/components/overlays/MutationSheet';
import { useHideBuildMutation, useUnhideBuildMutation, type BuildSummary } from '~/store/api';

type HideBuildSheetProps = { build: BuildSummary; onClose: () => void };

/** For moderators. It unhides a build that is already hidden. */
export function HideBuildSheet({ build, onClose }: HideBuildSheetProps): ReactElement {
  const { t } = useTranslation('build', { keyPrefix: build.hidden ? 'unhide' : 'hide' });
  const [hideBuild] = useHideBuildMutation();
  const [unhideBuild] = useUnhideBuildMutation();
  const toggleHidden = build.hidden ? unhideBuild : hideBuild;

  return (
    <MutationSheet
      title={t('title')}
      message={t('message', { title: build.title, handle: build.owner.handle })}
      confirmLabel={t('action')}
      confirmIcon={build.hidden ? 'eye-outline' : 'eye-off-outline'}
      isDestructive={!build.hidden}
      successMessage={t('done')}
      onSubmit={() => toggleHidden({ id: build.id }).unwrap()}
      onClose={onClose}
    />
  );
}
