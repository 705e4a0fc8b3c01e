import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Button, type ButtonProps } from '~/atoms/Button';
import { spacing } from '~/styles/theme';

/** A secondary action under the last field of a FormLayout. */
export function FormTextButton(props: Omit<ButtonProps, 'variant' | 'isCompact'>): ReactElement {
  return <TextButton isCompact variant="text" {...props} />;
}

// The negative margin absorbs the empty space of the touch target.
const TextButton = styled(Button)`
  margin: -${spacing.md}px 0;
`;
