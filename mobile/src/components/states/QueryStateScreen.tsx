import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { NotFoundState } from '~/components/states/NotFoundState';
import { QueryErrorState } from '~/components/states/QueryErrorState';
import type { QueryState } from '~/hooks/useQueryState';

type QueryStateScreenProps = {
  query: QueryState<unknown>;
  title?: string;
  notFoundText: { title: string; message: string };
  skeleton?: ReactNode;
};

/** The whole of a stack screen whose query has no data: not found, failed or loading. */
export function QueryStateScreen({
  query,
  title,
  notFoundText,
  skeleton,
}: QueryStateScreenProps): ReactElement {
  const { goBack } = useNavigation();

  function renderState(): ReactNode {
    if (query.isNotFound) {
      return <NotFoundState {...notFoundText} onBack={goBack} />;
    }
    return query.error ? <QueryErrorState query={query} /> : skeleton;
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader title={title} onBack={goBack} />
      {renderState()}
    </Screen>
  );
}
