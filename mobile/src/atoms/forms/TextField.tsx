import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { AppText } from '~/atoms/AppText';
import { Field, type FieldProps } from '~/atoms/forms/Field';
import { InputBox, type InputBoxProps } from '~/atoms/forms/InputBox';

export type TextFieldProps = FieldProps &
  Omit<InputBoxProps, 'leading' | 'hasError' | 'value'> & {
    value: string;
    /** Shows a counter of the graphemes in the trimmed `value`. Longer text is not truncated. */
    characterLimit?: number;
    /** Fixed text before the value, such as "@". */
    prefix?: string;
  };

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  prefix,
  ...inputProps
}: TextFieldProps): ReactElement {
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={inputProps.value} limit={characterLimit} />
  );

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        leading={
          prefix !== undefined && (
            <AppText aria-hidden color="textMuted">
              {prefix}
            </AppText>
          )
        }
        {...inputProps}
      />
    </Field>
  );
}

type CharacterCounterProps = { text: string; limit: number };

function CharacterCounter({ text, limit }: CharacterCounterProps): ReactElement {
  const { t } = useTranslation();
  const length = countGraphemes(text.trim());

  return (
    <AppText
      variant="caption"
      color={length > limit ? 'danger' : 'textMuted'}
      aria-label={t('form.characterCount', { length, limit })}>
      {`${length}/${limit}`}
    </AppText>
  );
}
