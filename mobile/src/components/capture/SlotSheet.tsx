import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { Chip } from '~/atoms/Chip';
import { Row } from '~/atoms/Flex';
import { Field } from '~/atoms/forms/Field';
import { ListGroup } from '~/atoms/lists/ListGroup';
import { ListRow, type ListRowProps } from '~/atoms/lists/ListRow';
import { AngleGuide } from '~/components/capture/AngleGuide';
import { DraftImage } from '~/components/drafts/DraftImage';
import { Sheet } from '~/components/overlays/Sheet';
import { useCameraPermission } from '~/hooks/capture/useCameraPermission';
import type { PhotoSlots } from '~/hooks/capture/usePhotoSlots';
import type { Angle } from '~/store/api';
import { palette, radii } from '~/styles/theme';

const PREVIEW_HEIGHT_FRACTION = 0.32;

type SlotSheetProps = {
  angle: Angle;
  slots: PhotoSlots;
  onOpenCamera: () => void;
  onClose: () => void;
};

/** Fills an empty slot, or previews, retakes, swaps and removes its photo. */
export function SlotSheet({ angle, slots, onOpenCamera, onClose }: SlotSheetProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { height: windowHeight } = useWindowDimensions();
  const { permission, openSettings } = useCameraPermission();
  const photo = slots.photos[angle];
  const name = t(`slots.name.${angle}`);
  const pickedNames = slots.getAnglesToFill(angle).map((item) => t(`common:angles.${item}`));

  const closeBefore = (action: () => void) => () => {
    onClose();
    action();
  };
  const cameraRow: ListRowProps =
    permission === 'denied'
      ? {
          icon: 'camera-off-outline',
          label: t('common:actions.openSettings'),
          description: t('camera.denied.title'),
          onPress: openSettings,
        }
      : {
          icon: 'camera-outline',
          label: photo ? t('slots.retake') : t('slots.take'),
          onPress: closeBefore(onOpenCamera),
        };

  return (
    <Sheet isOpen title={name} onClose={onClose}>
      {photo ? (
        <Preview style={{ height: windowHeight * PREVIEW_HEIGHT_FRACTION }}>
          <DraftImage photo={photo} label={name} contentFit="contain" />
        </Preview>
      ) : (
        <AngleGuide angle={angle} />
      )}
      <ListGroup>
        <ListRow {...cameraRow} />
        <ListRow
          icon="image-multiple-outline"
          label={t('slots.pick')}
          description={
            !photo && pickedNames.length > 1
              ? t('slots.pickOrder', { angles: pickedNames.join(', ') })
              : undefined
          }
          onPress={closeBefore(() => slots.pickPhotos(angle))}
        />
        {photo && (
          <ListRow
            isDestructive
            icon="trash-can-outline"
            label={t('common:actions.remove')}
            accessory={null}
            onPress={closeBefore(() => slots.removePhoto(angle))}
          />
        )}
      </ListGroup>
      {photo && (
        <Field label={t('slots.swap')}>
          <Chips $gap="sm">
            {slots.angles
              .filter((otherAngle) => otherAngle !== angle)
              .map((otherAngle) => (
                <Chip
                  key={otherAngle}
                  icon="swap-horizontal"
                  label={t(`common:angles.${otherAngle}`)}
                  aria-label={t('slots.swapLabel', { angle: t(`common:angles.${otherAngle}`) })}
                  onPress={closeBefore(() => slots.swapPhotos(angle, otherAngle))}
                />
              ))}
          </Chips>
        </Field>
      )}
    </Sheet>
  );
}

const Preview = styled.View`
  border-radius: ${radii.card}px;
  background-color: ${palette.ink};
  overflow: hidden;
`;

const Chips = styled(Row)`
  flex-wrap: wrap;
`;
