import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Column, Fill, Row } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { ProgressBar } from '~/atoms/ProgressBar';
import { useEstimatedProgress } from '~/hooks/build/useEstimatedProgress';
import { enumValues, type BuildProgress } from '~/store/api';
import { formatDuration } from '~/utils/formatTime';

const RUNNING_STAGES = enumValues.BuildStage.filter((stage) => stage !== 'queued');

const STEP_ICONS = {
  done: { name: 'check-circle', color: 'success' },
  current: { name: 'progress-clock', color: 'accent' },
  pending: { name: 'circle-outline', color: 'textMuted' },
} as const;

type ProgressCardProps = { progress: BuildProgress; photoCount: number };

export function ProgressCard({ progress, photoCount }: ProgressCardProps): ReactElement {
  const { t } = useTranslation('build', { keyPrefix: 'processing' });
  const { stage, percent, etaSeconds } = useEstimatedProgress(progress);
  const title = t(stage === 'queued' ? 'queuedTitle' : 'title');
  const currentIndex = RUNNING_STAGES.findIndex((runningStage) => runningStage === stage);

  return (
    <Card $gap="lg">
      <Column $gap="md">
        <Row $gap="sm">
          <Fill>
            <AppText weight="semibold">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('timeLeft', { duration: formatDuration(etaSeconds) })}
            </AppText>
          </Fill>
          <AppText variant="display" color="accent">
            {t('percent', { percent })}
          </AppText>
        </Row>
        <ProgressBar progress={percent / 100} label={title} />
      </Column>
      <Column $gap="md">
        <Step state="done" label={t('steps.uploaded')} />
        {RUNNING_STAGES.map((step, index) =>
          index < currentIndex ? (
            <Step key={step} state="done" label={t(`doneSteps.${step}`, { photoCount })} />
          ) : (
            <Step
              key={step}
              state={index === currentIndex ? 'current' : 'pending'}
              label={t(`steps.${step}`)}
            />
          )
        )}
      </Column>
    </Card>
  );
}

type StepProps = { label: string; state: keyof typeof STEP_ICONS };

function Step({ label, state }: StepProps): ReactElement {
  const { t } = useTranslation('build', { keyPrefix: 'processing' });

  return (
    <Row
      accessible
      aria-label={t('stepLabel', { step: label, state: t(`stepStates.${state}`) })}
      $gap="sm">
      <Icon {...STEP_ICONS[state]} />
      <Fill>
        <AppText color={state === 'pending' ? 'textMuted' : 'text'}>{label}</AppText>
      </Fill>
    </Row>
  );
}
