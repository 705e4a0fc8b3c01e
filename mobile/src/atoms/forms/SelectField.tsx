import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Fill } from '~/atoms/Flex';
import { Icon, type IconName } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { Field, fieldBox, type FieldBoxProps, type FieldProps } from '~/atoms/forms/Field';
import { spacing } from '~/styles/theme';

type SelectFieldProps = FieldProps & {
  /** Display text of the selected option. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  iconTint?: string;
  /** Opens the picker. */
  onPress: () => void;
};

export function SelectField({
  value,
  placeholder = '',
  icon,
  iconTint,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const text = value ?? placeholder;

  return (
    <Field {...fieldProps}>
      <Box
        aria-label={`${fieldProps.label}, ${text}`}
        accessibilityHint={fieldProps.error}
        onPress={onPress}
        $hasError={Boolean(fieldProps.error)}>
        {icon && <Icon name={icon} size={20} tint={iconTint} />}
        <Fill>
          <AppText color={value === undefined ? 'textMuted' : 'text'} numberOfLines={1}>
            {text}
          </AppText>
        </Fill>
        <Icon name="chevron-down" />
      </Box>
    </Field>
  );
}

const Box = styled(PressableScale)<FieldBoxProps>`
  ${fieldBox}
  gap: ${spacing.sm}px;
`;
