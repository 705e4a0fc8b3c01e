import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Column, Row } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { SelectionMark } from '~/atoms/forms/SelectionMark';
import { DraftThumbnail } from '~/components/drafts/DraftThumbnail';
import { Sheet } from '~/components/overlays/Sheet';
import { useAccount } from '~/hooks/useAccount';
import { useOpenPaywall } from '~/hooks/useOpenPaywall';
import type { Angle } from '~/store/api';
import type { Draft } from '~/store/drafts/Draft';
import { photosRemoved } from '~/store/drafts/draftsSlice';
import { useAppDispatch } from '~/store/hooks';
import { spacing } from '~/styles/theme';
import { listFilledAngles, REQUIRED_ANGLES } from '~/utils/capture/photoSlots';

type KeepPhotosSheetProps = { draft: Draft; onKept?: () => void; onClose: () => void };

/** Reduces a draft that has more photos than the plan allows. */
export function KeepPhotosSheet({ draft, onKept, onClose }: KeepPhotosSheetProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const dispatch = useAppDispatch();
  const openPaywall = useOpenPaywall('photos');
  const { id: planId, maxPhotoCount: count } = useAccount().plan;
  const angles = listFilledAngles(draft.photos);
  // Most recently pressed first.
  const [preferredAngles, setPreferredAngles] = useState<Angle[]>(angles);
  const keptAngles = [...new Set([...REQUIRED_ANGLES, ...preferredAngles])].slice(0, count);

  function removeOtherPhotos(): void {
    const removedAngles = angles.filter((angle) => !keptAngles.includes(angle));
    onClose();
    dispatch(photosRemoved({ draftId: draft.id, angles: removedAngles }));
    onKept?.();
  }

  function showPlans(): void {
    onClose();
    openPaywall();
  }

  function renderMark(angle: Angle): ReactElement {
    const isKept = keptAngles.includes(angle);
    const isSelectable = count > REQUIRED_ANGLES.length && !REQUIRED_ANGLES.includes(angle);
    return isSelectable ? (
      <SelectionMark isSelected={isKept} />
    ) : (
      <Icon name={isKept ? 'check-circle' : 'lock-outline'} color="textMuted" />
    );
  }

  return (
    <Sheet
      isOpen
      title={t('keep.title')}
      message={t('keep.message', { plan: t(`common:plans.${planId}`), count })}
      onClose={onClose}>
      <Row $gap="sm">
        {angles.map((angle) => (
          <Option
            key={angle}
            role="checkbox"
            aria-label={t(`slots.name.${angle}`)}
            aria-checked={keptAngles.includes(angle)}
            onPress={() => setPreferredAngles([angle, ...preferredAngles])}>
            <DraftThumbnail
              photo={draft.photos[angle]}
              style={{ width: '100%', opacity: keptAngles.includes(angle) ? 1 : 0.4 }}
            />
            <AppText variant="caption">{t(`common:angles.${angle}`)}</AppText>
            {renderMark(angle)}
          </Option>
        ))}
      </Row>
      <Column $gap="md">
        <Button label={t('keep.confirm', { count })} onPress={removeOtherPhotos} />
        <Button variant="outlined" label={t('seePlans')} onPress={showPlans} />
      </Column>
    </Sheet>
  );
}

const Option = styled(PressableScale)`
  flex: 1;
  align-items: center;
  gap: ${spacing.xs}px;
`;
