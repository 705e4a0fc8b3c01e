import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Orbitron_600SemiBold } from '@expo-google-fonts/orbitron/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';

import { fonts } from '~/styles/theme';

/** Returns true once loading has ended. After a load error, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: Poppins_400Regular,
    [fonts.medium]: Poppins_500Medium,
    [fonts.semibold]: Poppins_600SemiBold,
    [fonts.display]: Orbitron_600SemiBold,
    ...MaterialCommunityIcons.font,
  });

  return isLoaded || error !== null;
}
