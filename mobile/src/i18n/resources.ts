import { ar } from '~/i18n/en/ar';
import { auth } from '~/i18n/en/auth';
import { billing } from '~/i18n/en/billing';
import { build } from '~/i18n/en/build';
import { capture } from '~/i18n/en/capture';
import { common } from '~/i18n/en/common';
import { discover } from '~/i18n/en/discover';
import { errors } from '~/i18n/en/errors';
import { library } from '~/i18n/en/library';
import { moderation } from '~/i18n/en/moderation';
import { profile } from '~/i18n/en/profile';
import { settings } from '~/i18n/en/settings';
import { sharing } from '~/i18n/en/sharing';
import { viewer } from '~/i18n/en/viewer';

export const resources = {
  en: {
    ar,
    auth,
    billing,
    build,
    capture,
    common,
    discover,
    errors,
    library,
    moderation,
    profile,
    settings,
    sharing,
    viewer,
  },
} as const;
