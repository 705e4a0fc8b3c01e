import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Icon } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { InputBox, type InputBoxProps } from '~/atoms/forms/InputBox';
import { spacing } from '~/styles/theme';

type SearchFieldProps = Omit<InputBoxProps, 'leading' | 'accessory' | 'hasError'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
};

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChangeText, placeholder } = props;

  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <Leading>
          <Icon name="magnify" color="textMuted" />
        </Leading>
      }
      accessory={
        value !== '' && (
          <ClearButton
            variant="plain"
            icon="close-circle"
            color="textMuted"
            label={t('actions.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const Leading = styled.View`
  margin-right: ${spacing.sm}px;
`;

const ClearButton = styled(IconButton)`
  margin-right: -${spacing.md}px;
`;
