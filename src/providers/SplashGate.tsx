import { useEffect, type ReactNode } from 'react';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { useRuntimeStore } from '../app/context/RuntimeContext';
import { fonts } from '../config/theme';

void SplashScreen.preventAutoHideAsync();

const FONT_ASSETS = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semiBold]: Inter_600SemiBold,
  [fonts.extraBold]: Inter_800ExtraBold,
  ...Ionicons.font,
};

type Props = { children: ReactNode };

/** Keeps the splash screen visible until the fonts are loaded and the first screen is known. */
export function SplashGate({ children }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRuntimeReady = useRuntimeStore((state) => state.isReady);
  // A font error must not hide the screens that stop the alarm.
  const isReady = isRuntimeReady && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
