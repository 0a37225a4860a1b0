import { type RootParamList, useRootNavigation } from '@/navigation/routes';

/** Returns a function that replaces the current screen with a mock interview. */
export function useStartInterview(): (params: RootParamList['MockInterview']) => void {
  const navigation = useRootNavigation();

  return (params) => {
    // The second press of a double tap would otherwise replace the interview that just started.
    if (navigation.isFocused()) navigation.replace('MockInterview', params);
  };
}
