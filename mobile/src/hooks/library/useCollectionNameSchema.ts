import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { inputLimits } from '~/store/api';
import { createTextSchema } from '~/utils/textSchema';

export function useCollectionNameSchema(): z.ZodString {
  const { t } = useTranslation(['library', 'capture']);

  return createTextSchema(inputLimits.CollectionName, {
    required: t('collection.nameRequired'),
    tooLong: t('capture:form.tooLong', inputLimits.CollectionName),
  });
}
