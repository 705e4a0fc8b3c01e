import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type BlurEvent, type FocusEvent, type TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { MAX_FONT_SCALE } from '~/atoms/AppText';
import { fieldBox, type FieldBoxProps } from '~/atoms/forms/Field';
import { fonts, sizes, spacing } from '~/styles/theme';

export type InputBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  /** Rendered after the text, such as a status icon. */
  accessory?: ReactNode;
  hasError?: boolean;
};

/** The bordered text input of TextField and SearchField. */
export function InputBox({
  leading,
  accessory,
  hasError,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet avoids the keyboard only while its keyboard state has a `target`. Setting it on focus
  // and blur is the integration that @gorhom/bottom-sheet documents for custom inputs.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event: FocusEvent): void {
    sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target: event.nativeEvent.target });
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    if (sheetKeyboardState && sheetKeyboardState.get().target === event.nativeEvent.target) {
      sheetKeyboardState.set({ ...sheetKeyboardState.get(), target: undefined });
    }
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Box $hasError={hasError} $isFocused={isFocused}>
      {leading}
      <Input
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={handleFocus}
        onBlur={handleBlur}
      />
      {accessory ? <Accessory>{accessory}</Accessory> : null}
    </Box>
  );
}

const Box = styled.View<FieldBoxProps>`
  ${fieldBox}
`;

const Accessory = styled.View`
  margin-left: ${spacing.sm}px;
`;

const Input = styled(TextInput)`
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 74 : sizes.input - 2)}px;
  max-height: 180px;
  padding: ${spacing.md}px 0;
  outline-style: solid;
  outline-width: 0;
  color: ${({ theme }) => theme.colors.text};
  font-family: ${fonts.regular};
  font-size: ${({ theme }) => theme.typography.body.fontSize}px;
  include-font-padding: false;
`;
