import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { Fill, Row } from '~/atoms/Flex';
import { ControlledTextField } from '~/atoms/forms/ControlledTextField';
import { Sheet } from '~/components/overlays/Sheet';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { useNewCollectionForm } from '~/hooks/library/useNewCollectionForm';
import { type Collection, inputLimits } from '~/store/api';

type NewCollectionProps = { onCreated: (collection: Collection) => void; onClose: () => void };

export function NewCollectionSheet(props: NewCollectionProps): ReactElement {
  const { t } = useTranslation('library');

  return (
    <Sheet
      isOpen
      isLocked
      title={t('collection.newTitle')}
      message={t('collection.newMessage')}
      onClose={props.onClose}>
      <NameForm {...props} />
    </Sheet>
  );
}

function NameForm({ onCreated, onClose }: NewCollectionProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { control, isSaving, saveError, submitForm } = useNewCollectionForm(onCreated);

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label={t('collection.name')}
        placeholder={t('collection.namePlaceholder')}
        characterLimit={inputLimits.CollectionName.maxLength}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {saveError !== undefined && <ErrorNotice message={saveError} />}
      <Row $gap="sm">
        <Fill>
          <Button
            variant="neutral"
            label={t('common:actions.cancel')}
            isDisabled={isSaving}
            onPress={onClose}
          />
        </Fill>
        <Fill>
          <Button label={t('collection.create')} isLoading={isSaving} onPress={submitForm} />
        </Fill>
      </Row>
    </>
  );
}
