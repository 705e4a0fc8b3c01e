import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Column } from '~/atoms/Flex';
import { PaywallLinks } from '~/components/billing/PaywallLinks';
import { PaywallNotice } from '~/components/billing/PaywallNotice';
import type { Paywall } from '~/hooks/billing/usePaywall';
import { usePaywallAction } from '~/hooks/billing/usePaywallAction';
import { spacing } from '~/styles/theme';

type PaywallFooterProps = { paywall: Paywall; onClose: () => void };

export function PaywallFooter({ paywall, onClose }: PaywallFooterProps): ReactElement {
  const { buttonProps, terms } = usePaywallAction(paywall, onClose);

  return (
    <>
      <Column $gap="md">
        <PaywallNotice paywall={paywall} />
        <Button {...buttonProps} />
      </Column>
      {terms !== undefined && (
        <Terms variant="small" weight="regular" color="textMuted" align="center">
          {terms}
        </Terms>
      )}
      <PaywallLinks />
    </>
  );
}

const Terms = styled(AppText)`
  margin: ${spacing.xs}px 0 -${spacing.sm}px;
`;
