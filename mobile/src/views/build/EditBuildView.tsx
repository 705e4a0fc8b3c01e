import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { BuildDetailsFields } from '~/components/capture/BuildDetailsFields';
import { FormLayout } from '~/components/layout/FormLayout';
import { DiscardChangesSheet } from '~/components/overlays/DiscardChangesSheet';
import { OfflineBanner } from '~/components/states/OfflineBanner';
import { useEditBuild } from '~/hooks/build/useEditBuild';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { Build } from '~/store/api';

type EditBuildViewProps = { build: Build };

export function EditBuildView({ build }: EditBuildViewProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, isSaving, submitForm, discardSheetProps } = useEditBuild(build);

  return (
    <>
      <FormLayout
        footer={
          <>
            {!isOnline && <OfflineBanner message={t('offline.reconnectToSave')} />}
            <Button
              label={t('actions.save')}
              isLoading={isSaving}
              isDisabled={!isOnline}
              onPress={submitForm}
            />
          </>
        }>
        <BuildDetailsFields control={control} />
      </FormLayout>
      <DiscardChangesSheet {...discardSheetProps} />
    </>
  );
}
