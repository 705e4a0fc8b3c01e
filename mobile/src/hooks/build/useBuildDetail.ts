import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useBuild } from '~/hooks/useBuild';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { QueryState } from '~/hooks/useQueryState';
import type { BuildParams } from '~/navigation/routes';
import type { Build } from '~/store/api';
import { useAppSelector } from '~/store/hooks';
import type { LibraryBuild } from '~/store/library/libraryBuild';
import { selectLibraryBuild } from '~/store/library/librarySlice';
import { BUILD_POLLING_INTERVAL_MS } from '~/utils/build/buildStatus';

export type BuildSheetName =
  'menu' | 'move' | 'size' | 'publish' | 'unpublish' | 'delete' | 'report' | 'hide';

export interface BuildDetail extends QueryState<Build> {
  /** The library's copy of an own build, while there is no connection. */
  offlineBuild: LibraryBuild | undefined;
  linkToken: string | undefined;
  openSheetName: BuildSheetName | null;
  openSheet: (name: BuildSheetName) => void;
  closeSheet: () => void;
  closeDeletedBuild: () => void;
}

/** The props of every view of a loaded build. */
export type BuildViewProps = { build: Build; detail: BuildDetail };

export function useBuildDetail(params: BuildParams): BuildDetail {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const query = useBuild(params, isFocused && isOnline ? BUILD_POLLING_INTERVAL_MS : 0);
  const libraryBuild = useAppSelector((state) => selectLibraryBuild(state, params.buildId));
  const [openSheetName, setOpenSheetName] = useState<BuildSheetName | null>(null);
  // A deleted build answers 404 while its screen is still sliding out.
  const [queryAtDeletion, setQueryAtDeletion] = useState<QueryState<Build>>();

  return {
    ...(queryAtDeletion ?? query),
    offlineBuild: isOnline ? undefined : libraryBuild,
    linkToken: params.linkToken,
    openSheetName,
    openSheet: setOpenSheetName,
    closeSheet: () => setOpenSheetName(null),
    closeDeletedBuild() {
      setQueryAtDeletion(query);
      navigation.goBack();
    },
  };
}
