import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

export const FONTS = { regular: 'Inter-Regular', bold: 'Inter-Bold', icons: 'ionicons' } as const;

/** The diary is still readable in the system's font, so this never rejects. */
export function loadFonts(): Promise<void> {
  const fonts = { [FONTS.regular]: Inter_400Regular, [FONTS.bold]: Inter_700Bold, ...Ionicons.font };
  return loadAsync(fonts).catch(() => {});
}
