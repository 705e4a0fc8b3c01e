import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { css } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Column, Fill, Row } from '~/atoms/Flex';
import { radii, sizes, type ColorName } from '~/styles/theme';

export type FieldProps = {
  label: string;
  /** Shown under the control while there is no `error`. */
  hint?: string;
  error?: string;
};

/** The label, counter, and hint or error around a form control. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldProps & { counter?: ReactNode }>): ReactElement {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <Column $gap="xs">
      <Row $gap="sm">
        <Fill>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </Fill>
        {counter}
      </Row>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

export type FieldBoxProps = { $hasError?: boolean; $isFocused?: boolean };

function getBorderColor({ $hasError, $isFocused }: FieldBoxProps): ColorName {
  if ($hasError) {
    return 'danger';
  }
  return $isFocused ? 'accent' : 'border';
}

export const fieldBox = css<FieldBoxProps>`
  flex-direction: row;
  align-items: center;
  min-height: ${sizes.input}px;
  padding: 0 14px;
  border: 1px solid ${(props) => props.theme.colors[getBorderColor(props)]};
  border-radius: ${radii.input}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
