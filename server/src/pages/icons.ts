import {
  mdiAlertCircleOutline,
  mdiAutoFix,
  mdiBat,
  mdiCheck,
  mdiCityVariant,
  mdiClockOutline,
  mdiCog,
  mdiCrown,
  mdiCubeOutline,
  mdiCubeScan,
  mdiEmailOutline,
  mdiEyeOffOutline,
  mdiEyeOutline,
  mdiFlowerTulip,
  mdiFullscreen,
  mdiHeartMultiple,
  mdiLightbulbOn,
  mdiLinkVariantOff,
  mdiNinja,
  mdiPencilRuler,
  mdiPillar,
  mdiPin,
  mdiRestore,
  mdiRocketLaunch,
  mdiShape,
} from '@mdi/js';

import type { ThemeSlug } from '../themes/themeCatalog.js';

// Icons are SVG path data.

export const THEME_ICONS: Record<ThemeSlug, string> = {
  'star-wars': mdiRocketLaunch,
  technic: mdiCog,
  architecture: mdiPillar,
  city: mdiCityVariant,
  creator: mdiShape,
  'harry-potter': mdiAutoFix,
  batman: mdiBat,
  botanicals: mdiFlowerTulip,
  friends: mdiHeartMultiple,
  ninjago: mdiNinja,
  ideas: mdiLightbulbOn,
  original: mdiPencilRuler,
  other: mdiCubeOutline,
};

export const ICONS = {
  alert: mdiAlertCircleOutline,
  ar: mdiCubeScan,
  brokenLink: mdiLinkVariantOff,
  check: mdiCheck,
  clock: mdiClockOutline,
  crown: mdiCrown,
  cube: mdiCubeOutline,
  email: mdiEmailOutline,
  fullscreen: mdiFullscreen,
  hidePassword: mdiEyeOffOutline,
  pin: mdiPin,
  reset: mdiRestore,
  showPassword: mdiEyeOutline,
};
