import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '~/components/states/NotFoundState';

type BuilderNotFoundStateProps = { onBack: () => void };

export function BuilderNotFoundState({ onBack }: BuilderNotFoundStateProps): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <NotFoundState
      icon="account-off-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      onBack={onBack}
    />
  );
}
