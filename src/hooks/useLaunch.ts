import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { prepareApp } from '../services/prepareApp';
import { useAppDataQuery, type AppData } from './useAppData';

const FONT_FILES = {
  Archivo_500Medium,
  Archivo_700Bold,
  Archivo_800ExtraBold,
  IBMPlexMono_500Medium,
};

/** Returns null while the splash screen is showing. A failed launch throws to the error screen. */
export function useLaunch(): AppData | null {
  const platform = usePlatform();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const preparation = useQuery({
    queryKey: ['preparation'],
    queryFn: () => prepareApp(platform).then(() => true),
    staleTime: 'static',
  });
  const appData = useAppDataQuery({ isEnabled: preparation.isSuccess });
  // Without its fonts the app is still usable in the system's.
  const isReady = appData.data !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (preparation.isError) throw preparation.error;
  if (appData.isLoadingError) throw appData.error;
  return isReady ? appData.data : null;
}
