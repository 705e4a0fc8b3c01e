import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '~/styles/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value, such as a set theme's. Overrides `color`. */
  tint?: string;
};

/** Decorative: the enclosing control or text carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text', tint }: IconProps): ReactElement {
  const theme = useTheme();

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? theme.colors[color]}
    />
  );
}
