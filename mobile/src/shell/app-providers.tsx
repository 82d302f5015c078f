import { Literata_500Medium } from '@expo-google-fonts/literata/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';

import { CannotOpenPage } from './cannot-open-page';
import { PhoneContext } from './phone';
import { type Services, ServicesContext } from './services';
import { useOpenedPhone } from './use-opened-phone';

interface Props {
  services: Services;
  children: ReactNode;
}

/** Opens the phone's files and the fonts behind the splash screen, then shows its children. */
export function AppProviders({ services, children }: Props): ReactNode {
  const { opening, retry } = useOpenedPhone(services);
  const [fontsLoaded, fontError] = useFonts({ Literata_500Medium, ...Ionicons.font });
  const isReady = opening.status !== 'opening' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) services.splashScreen.hide();
  }, [isReady, services]);

  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      {opening.status === 'open' ? (
        <PhoneContext value={opening.phone}>{children}</PhoneContext>
      ) : (
        <CannotOpenPage onRetry={retry} />
      )}
    </ServicesContext>
  );
}
