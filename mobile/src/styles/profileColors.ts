import { profileColors } from '~/store/api/generated/colors';

export { profileColors };

export type ProfileColorName = keyof typeof profileColors;
