import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Badge } from '~/atoms/Badge';
import { Button } from '~/atoms/Button';
import { Column, Row } from '~/atoms/Flex';
import { MutationSheet } from '~/components/overlays/MutationSheet';
import { Sheet } from '~/components/overlays/Sheet';
import { LinkPanel, LinkPanelSkeleton } from '~/components/sharing/LinkPanel';
import { RetryNote } from '~/components/states/RetryNote';
import { useBuildLink } from '~/hooks/sharing/useBuildLink';
import { useAccount } from '~/hooks/useAccount';
import { useRevokeShareLinkMutation, type Build } from '~/store/api';
import { LIFE_SIZE_PERCENT } from '~/utils/ar/arScale';

type BuildLinkProps = {
  build: Build;
  linkToken?: string;
  /** Makes the link open in AR at this scale. */
  scalePercent?: number;
};

type BuildShareSheetProps = BuildLinkProps & { isOpen: boolean; onClose: () => void };

export function BuildShareSheet({
  isOpen,
  onClose,
  ...linkProps
}: BuildShareSheetProps): ReactElement {
  const { build, scalePercent } = linkProps;
  const { t } = useTranslation('sharing');
  const [isConfirmingRevocation, setIsConfirmingRevocation] = useState(false);
  const [revokeShareLink] = useRevokeShareLinkMutation();
  // AR on the web page follows the owner's plan, which only the owner's app knows.
  const hasWebAr = useAccount().plan.hasAr && build.isOwn;
  const isArLink = scalePercent !== undefined;

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t(isArLink ? 'sheet.arTitle' : 'sheet.title')}
        message={t(hasWebAr ? 'sheet.messageWithAr' : 'sheet.message')}
        onClose={onClose}>
        {(isArLink || !build.isPublished) && (
          <Badges $gap="sm">
            {!build.isPublished && <Badge icon="eye-off-outline" label={t('sheet.unlisted')} />}
            {isArLink && (
              <Badge
                icon="ruler"
                iconColor="accent"
                label={
                  scalePercent === LIFE_SIZE_PERCENT
                    ? t('sheet.lifeSize')
                    : t('sheet.scale', { percent: scalePercent })
                }
              />
            )}
          </Badges>
        )}
        <BuildLink {...linkProps} onRevoke={() => setIsConfirmingRevocation(true)} />
      </Sheet>
      {isConfirmingRevocation && (
        <MutationSheet
          isDestructive
          title={t('revoke.title')}
          message={t('revoke.message')}
          confirmLabel={t('revoke.confirm')}
          confirmIcon="link-variant-off"
          cancelLabel={t('revoke.cancel')}
          successMessage={t('revoke.done')}
          onSubmit={() => revokeShareLink({ id: build.id }).unwrap()}
          onSuccess={onClose}
          onClose={() => setIsConfirmingRevocation(false)}
        />
      )}
    </>
  );
}

function BuildLink({
  build,
  linkToken,
  scalePercent,
  onRevoke,
}: BuildLinkProps & { onRevoke: () => void }): ReactElement {
  const { t } = useTranslation('sharing');
  const { link, errorMessage, retry } = useBuildLink(
    { buildId: build.id, linkToken },
    scalePercent
  );

  if (errorMessage !== undefined) {
    return <RetryNote message={errorMessage} onRetry={retry} />;
  }
  if (!link) {
    return <LinkPanelSkeleton />;
  }
  return (
    <Column $gap="sm">
      <LinkPanel url={link.url} title={build.title} />
      {link.canRevoke && (
        <Button isCompact variant="dangerText" label={t('revoke.action')} onPress={onRevoke} />
      )}
    </Column>
  );
}

const Badges = styled(Row)`
  flex-wrap: wrap;
  justify-content: center;
`;
