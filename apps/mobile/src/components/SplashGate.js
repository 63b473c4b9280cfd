import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useStoreState } from '../context/StoreContext';

const FONT_FILES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the store have loaded or failed. */
export function SplashGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStoreSettled = useStoreState(state => state.status !== 'loading');
  const isReady = isStoreSettled && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
