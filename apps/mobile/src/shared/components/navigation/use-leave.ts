import { router, useNavigation } from 'expo-router';

/** Leaves this screen, once however often it is called. With nothing behind it, Home opens. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
