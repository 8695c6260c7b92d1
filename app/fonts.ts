import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inconsolata_500Medium } from '@expo-google-fonts/inconsolata/500Medium';
import { loadAsync } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

/** Never rejects: text whose font failed to load uses the system font, so practice can go on. */
export async function loadFonts(): Promise<void> {
  try {
    await loadAsync({
      [FONT_FAMILIES.serif]: Fraunces_600SemiBold,
      [FONT_FAMILIES.regular]: Figtree_400Regular,
      [FONT_FAMILIES.semibold]: Figtree_600SemiBold,
      [FONT_FAMILIES.bold]: Figtree_700Bold,
      [FONT_FAMILIES.code]: Inconsolata_500Medium,
      Octicons: require('@react-native-vector-icons/octicons/fonts/Octicons.ttf'),
    });
  } catch (error) {
    console.warn('loadFonts failed; the system font is used instead', error);
  }
}
