import { fileURLToPath } from 'node:url';

import view from '@fastify/view';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';

import { FIELD_RULES } from '../auth/forms/forms.schemas.js';
import { PLANS } from '../billing/plans.js';
import { APP_SCHEME } from '../shared/config/appScheme.js';
import type { Config } from '../shared/config/config.js';
import { splitGraphemes } from '../shared/http/text.schemas.js';
import { THEME_COLORS, THEME_NAMES } from '../themes/themeCatalog.js';
import { PROFILE_COLORS } from '../users/profileColors.js';
import { ICONS, THEME_ICONS } from './icons.js';

declare module 'fastify' {
  interface FastifyReply {
    /** Template data that a hook adds to whichever page the request renders. */
    locals?: object;
  }
}

const TEMPLATES_DIRECTORY = fileURLToPath(new URL('../../templates', import.meta.url));

const numberFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });

function formatCount(count: number, singularNoun: string): string {
  return `${numberFormat.format(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export async function registerViews(app: FastifyInstance, config: Config): Promise<void> {
  await app.register(view, {
    engine: { eta: new Eta({ autoTrim: false }) },
    root: TEMPLATES_DIRECTORY,
    // Caches compiled templates.
    production: true,
    defaultContext: {
      site: {
        url: config.PUBLIC_URL,
        appUrl: `${APP_SCHEME}://`,
        appStoreUrl: config.APP_STORE_URL,
        playStoreUrl: config.PLAY_STORE_URL,
        operatorName: config.OPERATOR_NAME,
        supportEmail: config.SUPPORT_EMAIL,
      },
      fieldRules: FIELD_RULES,
      icons: ICONS,
      plans: PLANS,
      profileColors: PROFILE_COLORS,
      themeColors: THEME_COLORS,
      themeIcons: THEME_ICONS,
      themeNames: THEME_NAMES,
      dateFormat: new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' }),
      numberFormat,
      formatCount,
      splitGraphemes,
    },
  });
}
