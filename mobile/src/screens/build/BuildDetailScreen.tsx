import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStateScreen } from '~/components/states/QueryStateScreen';
import { useBuildDetail, type BuildViewProps } from '~/hooks/build/useBuildDetail';
import type { RootScreenProps } from '~/navigation/routes';
import { BuildDetailSheets } from '~/views/build/BuildDetailSheets';
import { BuildFailedView } from '~/views/build/BuildFailedView';
import { BuildLoadingView } from '~/views/build/BuildLoadingView';
import { BuildOfflineView } from '~/views/build/BuildOfflineView';
import { BuildProcessingView } from '~/views/build/BuildProcessingView';
import { BuildReadyView } from '~/views/build/BuildReadyView';
import { BuildUploadingView } from '~/views/build/BuildUploadingView';

export function BuildDetailScreen({ route }: RootScreenProps<'BuildDetail'>): ReactElement {
  const { t } = useTranslation('build');
  const detail = useBuildDetail(route.params);
  const { data: build } = detail;

  if (build && !detail.isNotFound) {
    return (
      <>
        <BuildStatusView build={build} detail={detail} />
        <BuildDetailSheets build={build} detail={detail} />
      </>
    );
  }
  if (detail.error && detail.offlineBuild) {
    return <BuildOfflineView build={detail.offlineBuild} />;
  }
  return detail.error ? (
    <QueryStateScreen query={detail} notFoundText={t('notFound', { returnObjects: true })} />
  ) : (
    <BuildLoadingView />
  );
}

function BuildStatusView(props: BuildViewProps): ReactElement {
  const { status, failure } = props.build;

  if (status === 'ready') {
    return <BuildReadyView {...props} />;
  }
  if (status === 'uploading') {
    return <BuildUploadingView {...props} />;
  }
  return failure ? (
    <BuildFailedView {...props} failure={failure} />
  ) : (
    <BuildProcessingView {...props} />
  );
}
