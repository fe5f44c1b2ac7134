import { Besley_700Bold } from '@expo-google-fonts/besley/700Bold';
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { useFonts } from 'expo-font';

/** True once the fonts have loaded or failed: the book must open either way. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    Besley_700Bold,
    PublicSans_400Regular,
    PublicSans_600SemiBold,
  });
  return loaded || error !== null;
}
