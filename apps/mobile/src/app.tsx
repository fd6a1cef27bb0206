import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSession } from './features/account/session.ts';
import { Navigator } from './navigation/navigator.tsx';
import { queryClient } from './platform/api.ts';

export function App(): ReactElement | null {
  const [hasFonts, fontError] = useFonts({
    Fraunces_600SemiBold,
    SourceSans3_400Regular,
    SourceSans3_600SemiBold,
  });
  const [knowsSession, setKnowsSession] = useState(false);
  useEffect(() => void useSession.loaded.then(() => setKnowsSession(true)), []);
  if (!knowsSession || !(hasFonts || fontError)) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar />
        <Navigator />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
