import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationSheet } from '~/components/overlays/MutationSheet';
import { type ReportedBuild, useDismissReportsMutation } from '~/store/api';

type DismissReportsSheetProps = { report: ReportedBuild; onClose: () => void };

export function DismissReportsSheet({
  report: { build, reportCount },
  onClose,
}: DismissReportsSheetProps): ReactElement {
  const { t } = useTranslation('moderation', { keyPrefix: 'dismiss' });
  const [dismissReports] = useDismissReportsMutation();

  return (
    <MutationSheet
      title={t('title', { count: reportCount })}
      message={t('message', { title: build.title })}
      confirmLabel={t('action')}
      successMessage={t('done', { count: reportCount })}
      onSubmit={() => dismissReports({ id: build.id }).unwrap()}
      onClose={onClose}
    />
  );
}
