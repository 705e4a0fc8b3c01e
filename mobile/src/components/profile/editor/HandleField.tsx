import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '~/atoms/Icon';
import { TextField } from '~/atoms/forms/TextField';
import { type HandleStatus, useHandleStatus } from '~/hooks/profile/useHandleStatus';
import type { ProfileForm } from '~/hooks/profile/useProfileForm';
import { inputLimits } from '~/store/api';
import { normalizeHandle } from '~/utils/profile/handles';

const ERROR_STATUSES: readonly HandleStatus[] = ['invalid', 'taken', 'reserved'];

type HandleFieldProps = { form: ProfileForm };

export function HandleField({ form }: HandleFieldProps): ReactElement {
  const { t } = useTranslation(['profile', 'errors']);
  const { control, savedHandle, focusField } = form;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'handle' });
  const handle = normalizeHandle(value);
  const status = useHandleStatus(handle, savedHandle);
  const messages: Record<HandleStatus, string | undefined> = {
    unchanged: undefined,
    incomplete: t('handle.rule', inputLimits.Handle),
    invalid: t('handle.rule', inputLimits.Handle),
    checking: t('handle.checking'),
    available: savedHandle
      ? t('handle.availableInstead', { handle, savedHandle })
      : t('handle.available', { handle }),
    taken: t('errors:api.handle_taken'),
    reserved: t('errors:api.handle_reserved'),
    unknown: t('handle.unknown'),
  };
  const statusError = ERROR_STATUSES.includes(status) ? messages[status] : undefined;
  const error = fieldState.error?.message ?? statusError;

  return (
    <TextField
      ref={ref}
      label={t('handle.label')}
      prefix="@"
      placeholder={t('handle.placeholder')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="ascii-capable"
      enterKeyHint="next"
      submitBehavior="submit"
      value={value}
      hint={messages[status]}
      error={error}
      accessory={<StatusIcon status={error ? 'invalid' : status} />}
      onChangeText={onChange}
      onSubmitEditing={() => focusField('bio')}
      // Rewriting the text during typing makes Android keyboards repeat characters.
      onBlur={() => {
        if (handle !== value) {
          onChange(handle);
        }
        onBlur();
      }}
    />
  );
}

type StatusIconProps = { status: HandleStatus };

function StatusIcon({ status }: StatusIconProps): ReactElement | null {
  const { colors } = useTheme();

  if (status === 'checking') {
    return <ActivityIndicator aria-hidden color={colors.textMuted} />;
  }
  if (status === 'available' || status === 'unchanged') {
    return <Icon name="check-circle" size={20} color="success" />;
  }
  return status === 'invalid' ? <Icon name="alert-circle" size={20} color="danger" /> : null;
}
