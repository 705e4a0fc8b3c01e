import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Row } from '~/atoms/Flex';
import { BuildDetailsFields } from '~/components/capture/BuildDetailsFields';
import { GenerateFooter } from '~/components/capture/GenerateFooter';
import { KeepPhotosSheet } from '~/components/capture/KeepPhotosSheet';
import { QuotaResetSheet } from '~/components/capture/QuotaResetSheet';
import { DraftThumbnail } from '~/components/drafts/DraftThumbnail';
import { FormLayout } from '~/components/layout/FormLayout';
import { FormTextButton } from '~/components/layout/FormTextButton';
import { useDraftForm } from '~/hooks/capture/useDraftForm';
import { useAccount } from '~/hooks/useAccount';
import type { RootScreenProps } from '~/navigation/routes';
import type { Draft } from '~/store/drafts/Draft';
import { hasTooManyPhotos } from '~/utils/capture/draftProblem';
import { listFilledSlots } from '~/utils/capture/photoSlots';

type DraftFormViewProps = Pick<RootScreenProps<'BuildDetailsForm'>, 'navigation'> & {
  draft: Draft;
};

export function DraftFormView({ draft, navigation }: DraftFormViewProps): ReactElement {
  const { t } = useTranslation('capture');
  const account = useAccount();
  const form = useDraftForm(draft, navigation);

  return (
    <>
      <FormLayout
        footer={
          <GenerateFooter
            error={form.submitError}
            isSubmitting={form.isSubmitting}
            onGenerate={form.generateModel}
          />
        }>
        <Row $gap="sm">
          {listFilledSlots(draft.photos).map(({ angle, photo }) => (
            <Thumbnail key={angle} photo={photo} label={t(`slots.name.${angle}`)} />
          ))}
        </Row>
        <BuildDetailsFields control={form.control} />
        <FormTextButton
          label={t('form.saveForLater')}
          isDisabled={form.isSubmitting}
          onPress={form.saveForLater}
        />
      </FormLayout>
      {form.reachedLimit === 'quota_exceeded' && (
        <QuotaResetSheet onSaveForLater={form.saveForLater} onClose={form.closeLimitSheet} />
      )}
      {form.reachedLimit === 'too_many_photos' && hasTooManyPhotos(draft, account) && (
        <KeepPhotosSheet draft={draft} onClose={form.closeLimitSheet} />
      )}
    </>
  );
}

const Thumbnail = styled(DraftThumbnail)`
  flex-shrink: 1;
  width: 25%;
`;
