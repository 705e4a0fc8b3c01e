import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { radii, spacing, type ColorName } from '~/styles/theme';

type BadgeProps = {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  iconTint?: string;
  /** Renders only `icon`; screen readers still get `label`. */
  isIconOnly?: boolean;
};

export function Badge({
  label,
  icon,
  iconColor,
  iconTint,
  isIconOnly = false,
}: BadgeProps): ReactElement {
  const iconElement = icon && <Icon name={icon} size={15} color={iconColor} tint={iconTint} />;

  if (isIconOnly) {
    return (
      <Circle accessible role="img" aria-label={label}>
        {iconElement}
      </Circle>
    );
  }
  return (
    <Pill>
      {iconElement}
      <Label variant="small" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Label>
    </Pill>
  );
}

const Circle = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  min-width: 26px;
  min-height: 26px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.overlay};
`;

const Pill = styled(Circle)`
  flex-shrink: 1;
  gap: ${spacing.xs}px;
  padding: 2px 10px;
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;
