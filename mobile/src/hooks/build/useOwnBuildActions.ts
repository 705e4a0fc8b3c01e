import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '~/components/overlays/ActionSheet';
import { useRetryBuild } from '~/hooks/build/useRetryBuild';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { LibraryBuild } from '~/store/library/libraryBuild';

interface OwnBuildActionOptions {
  /** Listed before Delete. */
  extraActions: SheetAction[];
  onMove: () => void;
  onDelete: () => void;
}

/** The owner's menu, which My Builds and Build detail share. */
export function useOwnBuildActions(
  build: LibraryBuild,
  { extraActions, onMove, onDelete }: OwnBuildActionOptions
): SheetAction[] {
  const { t } = useTranslation(['build', 'common']);
  const navigation = useNavigation();
  const isDisabled = !useIsOnline();
  const { retryBuild } = useRetryBuild();

  const retryAction: SheetAction = {
    icon: 'refresh',
    label: t('common:actions.retry'),
    description: t('menu.retryDescription'),
    isDisabled,
    onPress: () => retryBuild(build.id),
  };
  const editActions: SheetAction[] = [
    {
      icon: 'pencil-outline',
      label: t('menu.edit'),
      isDisabled,
      onPress: () => navigation.navigate('EditBuild', { buildId: build.id }),
    },
    { icon: 'folder-move-outline', label: t('menu.move'), isDisabled, onPress: onMove },
  ];
  return [
    ...(build.failure?.canRetry ? [retryAction] : []),
    // The phone that uploads a build sends its details again on every resume.
    ...(build.status === 'uploading' ? [] : editActions),
    ...extraActions,
    {
      icon: 'trash-can-outline',
      label: t('common:actions.delete'),
      isDestructive: true,
      isDisabled,
      onPress: onDelete,
    },
  ];
}
