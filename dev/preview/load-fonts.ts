import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import { FONT_FAMILY } from '@/theme/metrics';

const FONTS_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/** Registers the fonts that a phone build embeds. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONTS_BY_WEIGHT).map(async ([weight, font]) => {
      document.fonts.add(
        await new FontFace(FONT_FAMILY, `url("${Asset.fromModule(font).uri}")`, { weight }).load(),
      );
    }),
  );
}
