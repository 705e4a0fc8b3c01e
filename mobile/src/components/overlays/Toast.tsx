import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { MessageRow } from '~/atoms/MessageRow';
import type { ToastOptions, ToastTone } from '~/contexts/ToastContext';
import { applyOpacity, palette, radii, sizes, spacing, type ColorName } from '~/styles/theme';

const TONE_ICONS: Record<ToastTone, { name: IconName; color: ColorName }> = {
  success: { name: 'check-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'information', color: 'accent' },
};

const SHADOW = `0px 8px 24px ${applyOpacity(palette.black, 0.24)}`;

type ToastProps = ToastOptions & { onDismiss: () => void };

/** Shown at the top, where neither the keyboard, the tab bar nor a sheet covers it. */
export function Toast({
  message,
  tone = 'success',
  leading,
  action,
  onDismiss,
}: ToastProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function handleAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Container
      role="alert"
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={{ top: insets.top + spacing.sm, boxShadow: SHADOW }}>
      <Leading>{leading ?? <Icon {...TONE_ICONS[tone]} />}</Leading>
      <MessageRow action={action && { label: action.label, onPress: handleAction }}>
        <AppText variant="label" weight="medium">
          {message}
        </AppText>
      </MessageRow>
      <IconButton
        variant="plain"
        icon="close"
        color="textMuted"
        label={t('actions.dismissMessage')}
        onPress={onDismiss}
      />
    </Container>
  );
}

const Container = styled(Animated.View)`
  position: absolute;
  left: ${spacing.screen}px;
  right: ${spacing.screen}px;
  flex-direction: row;
  align-items: center;
  min-height: ${sizes.input}px;
  padding-left: ${spacing.md}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radii.button}px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Leading = styled.View`
  margin-right: 10px;
`;
