import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Fill, Row } from '~/atoms/Flex';
import { Icon, type IconName } from '~/atoms/Icon';
import { PressableScale, type PressableScaleProps } from '~/atoms/PressableScale';
import { SelectionMark } from '~/atoms/forms/SelectionMark';
import { SelectionOutline } from '~/atoms/forms/SelectionOutline';
import { radii, spacing } from '~/styles/theme';

type RadioCardProps = Omit<PressableScaleProps, 'disabled'> & {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
};

/** `children` render under the label row, at the card's full width. */
export function RadioCard({
  label,
  description,
  icon,
  isSelected,
  isDisabled,
  children,
  ...pressableProps
}: RadioCardProps): ReactElement {
  return (
    <Container
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={isDisabled}
      {...pressableProps}>
      <Row $gap="md">
        {icon && <Icon name={icon} size={24} />}
        <Fill>
          <AppText weight="semibold">{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textMuted">
              {description}
            </AppText>
          )}
        </Fill>
        <SelectionMark isSelected={isSelected} />
      </Row>
      {children}
      <SelectionOutline $isSelected={isSelected} $radius={radii.card} />
    </Container>
  );
}

const Container = styled(PressableScale)`
  padding: ${spacing.lg}px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
