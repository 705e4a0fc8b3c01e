import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/atoms/IconButton';
import { Sheet } from '~/components/overlays/Sheet';
import { LinkPanel } from '~/components/sharing/LinkPanel';
import type { SharedLink } from '~/services/sharing/SharingService';

type ShareLinkButtonProps = {
  /** The button's accessibility label and the sheet's title. */
  label: string;
  link: SharedLink;
  variant?: 'raised' | 'overlay';
};

/** Shares the web page of a profile or a public collection. */
export function ShareLinkButton({ label, link, variant }: ShareLinkButtonProps): ReactElement {
  const { t } = useTranslation('profile');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        variant={variant}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        message={t('share.message')}>
        <LinkPanel {...link} />
      </Sheet>
    </>
  );
}
