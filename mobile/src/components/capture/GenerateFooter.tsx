import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { OfflineBanner } from '~/components/states/OfflineBanner';
import { useAccount } from '~/hooks/useAccount';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { Quota } from '~/store/api';
import { formatDayMonth } from '~/utils/formatTime';

type GenerateFooterProps = { error: string | null; isSubmitting: boolean; onGenerate: () => void };

function describeCost(t: TFunction<'capture'>, { period, remaining, resetsAt }: Quota): string {
  if (remaining > 0) {
    return t(`quota.${period}Cost`, { count: remaining });
  }
  return resetsAt ? t('quota.usedUpUntil', { date: formatDayMonth(resetsAt) }) : t('quota.usedUp');
}

export function GenerateFooter({
  error,
  isSubmitting,
  onGenerate,
}: GenerateFooterProps): ReactElement {
  const { t } = useTranslation('capture');
  const { quota } = useAccount();
  const isOnline = useIsOnline();

  function renderNote(): ReactElement {
    if (!isOnline) {
      return <OfflineBanner message={t('form.offline')} />;
    }
    if (error !== null) {
      return <ErrorNotice message={error} />;
    }
    return (
      <AppText variant="caption" color="textMuted" align="center">
        {describeCost(t, quota)}
      </AppText>
    );
  }

  return (
    <>
      {renderNote()}
      <Button
        icon="creation"
        label={t('form.generate')}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={onGenerate}
      />
    </>
  );
}
