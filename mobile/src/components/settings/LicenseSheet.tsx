import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Sheet } from '~/components/overlays/Sheet';
import { useOpenWebPage } from '~/hooks/useOpenWebPage';

type LicenseSheetProps = {
  name: string;
  /** An SPDX identifier. */
  license: string;
  /** The package's own licence file. Without one, the sheet links to the standard text. */
  text?: string;
  onClose: () => void;
};

export function LicenseSheet({ name, license, text, onClose }: LicenseSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const openWebPage = useOpenWebPage();

  return (
    <Sheet
      isOpen
      title={name}
      message={t('licenses.published', { license })}
      onClose={onClose}
      footer={<Button variant="neutral" label={t('common:actions.done')} onPress={onClose} />}>
      {text ? (
        <AppText variant="caption">{text}</AppText>
      ) : (
        <Button
          variant="outlined"
          icon="open-in-new"
          label={t('licenses.read')}
          onPress={() => openWebPage(`https://spdx.org/licenses/${license}.html`)}
        />
      )}
    </Sheet>
  );
}
