import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Button, type ButtonProps } from '~/atoms/Button';
import { sizes, spacing } from '~/styles/theme';

/** A text action, such as Save, whose label ends at the screen margin. */
export function HeaderButton(props: Omit<ButtonProps, 'variant' | 'isCompact'>): ReactElement {
  return <TrailingButton variant="text" {...props} />;
}

const TrailingButton = styled(Button)`
  min-height: ${sizes.target}px;
  margin-right: -${spacing.sm}px;
  padding: 0 ${spacing.sm}px;
`;
