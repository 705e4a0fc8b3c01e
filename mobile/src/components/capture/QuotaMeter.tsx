import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Row } from '~/atoms/Flex';
import { ProgressBar } from '~/atoms/ProgressBar';
import { PlanBadge } from '~/components/PlanBadge';
import type { PlanId, Quota } from '~/store/api';
import { formatDayMonth } from '~/utils/formatTime';

type QuotaMeterProps = { planId: PlanId; quota: Quota };

export function QuotaMeter({ planId, quota }: QuotaMeterProps): ReactElement {
  const { t } = useTranslation('capture');
  const { limit, remaining, resetsAt } = quota;

  return (
    <Container $gap="sm">
      <Row $gap="xs">
        <Summary>
          {resetsAt && remaining > 0 ? (
            <AppText weight="semibold">{t('quota.monthRemaining', { remaining, limit })}</AppText>
          ) : (
            <>
              <AppText weight="semibold" color={remaining > 0 ? 'text' : 'warning'}>
                {t('quota.remaining', { remaining })}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {resetsAt
                  ? t('quota.resetNote', { date: formatDayMonth(resetsAt) })
                  : t('quota.lifetimeNote', { limit })}
              </AppText>
            </>
          )}
        </Summary>
        <PlanBadge plan={planId} />
      </Row>
      <ProgressBar progress={remaining / limit} label={t('quota.label')} />
    </Container>
  );
}

const Container = styled(Card)`
  padding: 14px;
`;

const Summary = styled(Row)`
  flex: 1;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 6px;
`;
