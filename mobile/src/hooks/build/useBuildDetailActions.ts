import { useTranslation } from 'react-i18next';

import type { IconName } from '~/atoms/Icon';
import type { SheetAction } from '~/components/overlays/ActionSheet';
import type { BuildSheetName } from '~/hooks/build/useBuildDetail';
import { useOwnBuildActions } from '~/hooks/build/useOwnBuildActions';
import { useAccount } from '~/hooks/useAccount';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { Build } from '~/store/api';

/** The menu of Build detail, for the owner, a moderator or anyone else. */
export function useBuildDetailActions(
  build: Build,
  openSheet: (name: BuildSheetName) => void
): SheetAction[] {
  const { t } = useTranslation(['build', 'viewer']);
  const { isModerator } = useAccount();
  const isDisabled = !useIsOnline();
  const actions: SheetAction[] = [];

  function addAction(sheetName: BuildSheetName, icon: IconName, label: string): void {
    actions.push({ icon, label, isDisabled, onPress: () => openSheet(sheetName) });
  }

  if (build.isOwn && build.dimensions) {
    addAction('size', 'ruler', t('viewer:size.title'));
  }
  if (build.isOwn && build.isPublished) {
    addAction('publish', 'earth', t('publish.settingsTitle'));
  }
  if (!build.isOwn && !build.hidden) {
    addAction('report', 'flag-outline', t('report.action'));
  }
  if (isModerator && build.hidden) {
    addAction('hide', 'eye-outline', t('unhide.action'));
  } else if (isModerator && !build.isOwn) {
    addAction('hide', 'eye-off-outline', t('hide.action'));
  }

  const ownerActions = useOwnBuildActions(build, {
    extraActions: actions,
    onMove: () => openSheet('move'),
    onDelete: () => openSheet('delete'),
  });
  return build.isOwn ? ownerActions : actions;
}
