import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Fill } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { SelectionOutline } from '~/atoms/forms/SelectionOutline';
import { getSetThemeStyle, type SetTheme, type SetThemeSlug } from '~/styles/setThemes';
import { radii, sizes, spacing } from '~/styles/theme';

/** Window width, in points at 100 % text size, that fits the longest name in half a row. */
const TWO_COLUMN_MIN_WIDTH = 320;

type SetThemeOptionsProps = {
  setThemes: readonly SetTheme[];
  selectedSlugs: readonly SetThemeSlug[];
  role: 'radio' | 'checkbox';
  /** Disables the options that are not selected. */
  isAtLimit?: boolean;
  onPress: (slug: SetThemeSlug) => void;
};

export function SetThemeOptions({
  setThemes,
  selectedSlugs,
  role,
  isAtLimit = false,
  onPress,
}: SetThemeOptionsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= TWO_COLUMN_MIN_WIDTH ? '50%' : '100%';

  return (
    <Grid>
      {setThemes.map(({ slug, name }) => {
        const { color, icon } = getSetThemeStyle(slug);
        const isSelected = selectedSlugs.includes(slug);
        return (
          <Cell key={slug} style={{ width: cellWidth }}>
            <Option
              role={role}
              aria-label={name}
              aria-checked={isSelected}
              disabled={isAtLimit && !isSelected}
              onPress={() => onPress(slug)}>
              {isSelected ? (
                <Icon name="check-circle" color="accent" />
              ) : (
                <Icon name={icon} tint={color} />
              )}
              <Fill>
                <AppText variant="label" weight="medium">
                  {name}
                </AppText>
              </Fill>
              <SelectionOutline $isSelected={isSelected} $radius={radii.input} />
            </Option>
          </Cell>
        );
      })}
    </Grid>
  );
}

const Grid = styled.View`
  flex-flow: row wrap;
  margin: 0 -${spacing.xs}px;
`;

const Cell = styled.View`
  padding: ${spacing.xs}px;
`;

const Option = styled(PressableScale)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${sizes.input}px;
  padding: ${spacing.xs}px ${spacing.xs}px ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radii.input}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
