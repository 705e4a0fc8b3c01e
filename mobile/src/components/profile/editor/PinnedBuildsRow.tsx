import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { ListGroup } from '~/atoms/lists/ListGroup';
import { ListRow } from '~/atoms/lists/ListRow';
import { Sheet } from '~/components/overlays/Sheet';
import { PinOption } from '~/components/profile/editor/PinOption';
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

  function togglePin(buildId: string): void {
    const otherIds = pinnedIds.filter((id) => id !== buildId);
    onChange(pinnedIds.includes(buildId) ? otherIds : [...otherIds, buildId]);
  }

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
        onClose={closeSheet}
        title={t('pins.title')}
        message={t('pins.message', { selected: pinnedIds.length, limit: PIN_LIMIT })}>
        {builds.length === 0 ? (
          <Notice
            icon="pin-outline"
            tone="accent"
            title={t('pins.emptyTitle')}
            message={t('pins.emptyMessage')}
          />
        ) : (
          <ListGroup>
            {builds.map((build) => (
              <PinOption
                key={build.id}
                build={build}
                pinIndex={pinnedIds.indexOf(build.id)}
                isAtLimit={pinnedIds.length >= PIN_LIMIT}
                onPress={() => togglePin(build.id)}
              />
            ))}
          </ListGroup>
        )}
        <Button label={t('common:actions.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
