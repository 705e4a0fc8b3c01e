import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '~/atoms/AppText';
import { PressableScale, type PressableScaleProps } from '~/atoms/PressableScale';
import { useRestorePurchases } from '~/hooks/billing/useRestorePurchases';
import { useOpenServerPage } from '~/hooks/useOpenServerPage';
import { sizes, spacing } from '~/styles/theme';

export function PaywallLinks(): ReactElement {
  const { t } = useTranslation('billing');
  const { isRestoring, startRestore } = useRestorePurchases();
  const openServerPage = useOpenServerPage();

  return (
    <Container>
      <TextLink
        label={t(isRestoring ? 'restore.inProgress' : 'restore.action')}
        aria-busy={isRestoring}
        disabled={isRestoring}
        onPress={startRestore}
      />
      <TextLink role="link" label={t('links.terms')} onPress={() => openServerPage('terms')} />
      <TextLink role="link" label={t('links.privacy')} onPress={() => openServerPage('privacy')} />
    </Container>
  );
}

type TextLinkProps = PressableScaleProps & { label: string };

function TextLink({ label, ...pressableProps }: TextLinkProps): ReactElement {
  return (
    <Target aria-label={label} {...pressableProps}>
      <Label variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Label>
    </Target>
  );
}

// The negative margins absorb the empty space of the touch targets.
const Container = styled.View`
  flex-flow: row wrap;
  justify-content: center;
  margin: -${spacing.sm}px -${spacing.sm}px -${spacing.md}px;
`;

const Target = styled(PressableScale)`
  justify-content: center;
  min-height: ${sizes.target}px;
  padding: 0 ${spacing.sm}px;
`;

const Label = styled(AppText)`
  text-decoration-line: underline;
`;
