import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import Lucide from 'lucide-static/font/lucide.ttf';
import { useEffect } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';

const FONT_ASSETS = {
  BebasNeue_400Regular,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Lucide,
};

/** Loads the fonts and the stored data, and keeps the splash screen up until both settle. */
export function SplashGate({ children }) {
  const { system } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isDataLoading = useAppStore((state) => state.loadStatus === 'loading');
  const loadData = useAppStore((state) => state.loadData);
  // With `fontError` the app still opens, in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && !isDataLoading;

  useEffect(() => {
    if (isDataLoading) loadData();
  }, [isDataLoading, loadData]);

  useEffect(() => {
    if (fontError) system.logError(fontError);
  }, [fontError, system]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
