import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import { FONTS } from '@/theme';

const FONT_ASSETS = {
  [FONTS.regular]: BricolageGrotesque_400Regular,
  [FONTS.semiBold]: BricolageGrotesque_600SemiBold,
  [FONTS.bold]: BricolageGrotesque_700Bold,
  [FONTS.extraBold]: BricolageGrotesque_800ExtraBold,
};

/** Returns true once text can render. After a load failure, the system font is used. */
export function useAppFonts(): boolean {
  const { logger } = useServices();
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  useEffect(() => {
    if (error) logger.logError('loadFonts', error);
  }, [error, logger]);
  return isLoaded || error !== null;
}
