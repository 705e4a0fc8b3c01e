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
import type { UserSummary } from '../users/users.schemas.js';

// The tokens that depend on data. public/styles/base.css has the rest. Icons are SVG path data.

export const THEME_STYLES: Record<ThemeSlug, { color: string; icon: string }> = {
  'star-wars': { color: '#5B7CFA', icon: mdiRocketLaunch },
  technic: { color: '#FF8A3D', icon: mdiCog },
  architecture: { color: '#C9A96A', icon: mdiPillar },
  city: { color: '#2FA8FF', icon: mdiCityVariant },
  creator: { color: '#F5B820', icon: mdiShape },
  'harry-potter': { color: '#C8506B', icon: mdiAutoFix },
  batman: { color: '#8892A8', icon: mdiBat },
  botanicals: { color: '#4CC38A', icon: mdiFlowerTulip },
  friends: { color: '#F472B6', icon: mdiHeartMultiple },
  ninjago: { color: '#EF4E45', icon: mdiNinja },
  ideas: { color: '#2DD4BF', icon: mdiLightbulbOn },
  original: { color: '#A78BFA', icon: mdiPencilRuler },
  other: { color: '#7C93B2', icon: mdiCubeOutline },
};

export const PROFILE_COLORS: Record<UserSummary['profileColor'], string> = {
  violet: '#8B7BFF',
  blue: '#2FA8FF',
  teal: '#2DD4BF',
  green: '#4CC38A',
  yellow: '#F5B820',
  orange: '#FF8A3D',
  red: '#EF4E45',
  pink: '#F472B6',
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
