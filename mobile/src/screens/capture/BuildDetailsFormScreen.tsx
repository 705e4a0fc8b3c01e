import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftWriteNotice } from '~/components/drafts/DraftWriteNotice';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { NotFoundState } from '~/components/states/NotFoundState';
import type { RootScreenProps } from '~/navigation/routes';
import { selectDraft } from '~/store/drafts/draftSelectors';
import { useAppSelector } from '~/store/hooks';
import { DraftFormView } from '~/views/capture/DraftFormView';

export function BuildDetailsFormScreen({
  navigation,
  route,
}: RootScreenProps<'BuildDetailsForm'>): ReactElement {
  const { t } = useTranslation('capture');
  const storedDraft = useAppSelector((state) => selectDraft(state, route.params.draftId));
  // A fast upload removes the draft before this screen's closing transition has ended.
  const [initialDraft] = useState(storedDraft);
  const draft = storedDraft ?? initialDraft;

  return (
    <Screen>
      <ScreenHeader title={t('form.heading')} onBack={navigation.goBack} />
      <DraftWriteNotice />
      {draft ? (
        <DraftFormView draft={draft} navigation={navigation} />
      ) : (
        <NotFoundState onBack={navigation.goBack} />
      )}
    </Screen>
  );
}
