import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { PressableScale } from '~/atoms/PressableScale';
import { Field } from '~/atoms/forms/Field';
import type { ProfileForm } from '~/hooks/profile/useProfileForm';
import { enumValues } from '~/store/api';
import { profileColors } from '~/styles/profileColors';
import { radii, sizes, spacing } from '~/styles/theme';

const COLOR_NAMES = enumValues.ProfileColor;
const DISC_SIZE = 34;
/** The row extends this far into each screen margin, which aligns the outer discs with it. */
const RING_WIDTH = (sizes.target - DISC_SIZE) / 2;
const MIN_SINGLE_ROW_WIDTH = COLOR_NAMES.length * sizes.target + 2 * (spacing.screen - RING_WIDTH);

export function ColorField({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation('profile');
  const { field } = useController({ control, name: 'profileColor' });
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;

  return (
    <Field label={t('colors.label')}>
      <Swatches role="radiogroup" aria-label={t('colors.label')}>
        {COLOR_NAMES.map((name) => (
          <Swatch
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={name === field.value}
            onPress={() => field.onChange(name)}
            style={!isSingleRow && { width: '25%' }}>
            <Ring $isSelected={name === field.value}>
              <Disc style={{ backgroundColor: profileColors[name] }} />
            </Ring>
          </Swatch>
        ))}
      </Swatches>
    </Field>
  );
}

const Swatches = styled.View`
  flex-flow: row wrap;
  justify-content: space-between;
  margin: 0 -${RING_WIDTH}px;
`;

const Swatch = styled(PressableScale)`
  align-items: center;
`;

const Ring = styled.View<{ $isSelected: boolean }>`
  padding: ${RING_WIDTH - 2}px;
  border: 2px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
  border-radius: ${radii.pill}px;
`;

const Disc = styled.View`
  width: ${DISC_SIZE}px;
  height: ${DISC_SIZE}px;
  border-radius: ${radii.pill}px;
`;
