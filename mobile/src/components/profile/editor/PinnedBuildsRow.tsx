import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { ListRow } from '~/atoms/lists/ListRow';
import { Sheet } from '~/components/overlays/Sheet';
import { PinList } from '~/components/profile/editor/PinList';
import { Notice } from '~/components/states/Notice';
import type { ProfileForm } from '~/hooks/profile/useProfileForm';
import { inputLimits } from '~/store/api';
import { useAppSelector } from '~/store/hooks';
import { selectLibraryBuilds } from '~/store/library/librarySlice';

const PIN_LIMIT = inputLimits.PinnedBuildIds.maxItems;

export function PinnedBuildsRow({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const builds = useAppSelector(selectLibraryBuilds).filter(({ isPublished }) => isPublished);
  const { value: pinnedIds, onChange } = useController({ control, name: 'pinnedBuildIds' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ListRow
        icon="pin-outline"
        label={t('pins.title')}
        value={t('editor.selectionCount', { count: pinnedIds.length })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        isFullHeight={builds.length > 0}
        onClose={closeSheet}
        title={t('pins.title')}
        message={t('pins.message', { selected: pinnedIds.length, limit: PIN_LIMIT })}
        footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}>
        {builds.length === 0 ? (
          <Notice
            icon="pin-outline"
            tone="accent"
            title={t('pins.emptyTitle')}
            message={t('pins.emptyMessage')}
          />
        ) : (
          <PinList builds={builds} pinnedIds={pinnedIds} limit={PIN_LIMIT} onChange={onChange} />
        )}
      </Sheet>
    </>
  );
}
