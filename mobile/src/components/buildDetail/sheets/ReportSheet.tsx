import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '~/atoms/Icon';
import { SelectionMark } from '~/atoms/forms/SelectionMark';
import { ListGroup } from '~/atoms/lists/ListGroup';
import { ListRow } from '~/atoms/lists/ListRow';
import { MutationSheet } from '~/components/overlays/MutationSheet';
import type { BuildParams } from '~/navigation/routes';
import { enumValues, useCreateReportMutation, type ReportReason } from '~/store/api';

const REASON_ICONS: Record<ReportReason, IconName> = {
  inappropriate: 'alert-octagon-outline',
  not_a_brick_build: 'cube-off-outline',
  spam: 'bullhorn-outline',
  other: 'flag-outline',
};

type ReportSheetProps = BuildParams & { onClose: () => void };

export function ReportSheet({ buildId, linkToken, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('build', { keyPrefix: 'report' });
  const [createReport] = useCreateReportMutation();
  const [reason, setReason] = useState<ReportReason | null>(null);

  return (
    <MutationSheet
      title={t('title')}
      message={t('message')}
      confirmLabel={t('submit')}
      isConfirmDisabled={reason === null}
      successMessage={t('done')}
      onSubmit={async () =>
        reason && createReport({ body: { buildId, linkToken, reason } }).unwrap()
      }
      onClose={onClose}>
      <ListGroup>
        {enumValues.ReportReason.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === reason}
            icon={REASON_ICONS[option]}
            label={t(`reasons.${option}`)}
            accessory={<SelectionMark isSelected={option === reason} />}
            onPress={() => setReason(option)}
          />
        ))}
      </ListGroup>
    </MutationSheet>
  );
}
