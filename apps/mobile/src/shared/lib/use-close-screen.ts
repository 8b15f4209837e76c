import { router, useNavigation, type Href } from "expo-router";

/**
 * Returns a function that leaves this screen, for `fallbackRoute` when it has no history. It does
 * nothing when the user has already left, as they can during a slow request.
 */
export function useCloseScreen(fallbackRoute: Href): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(fallbackRoute);
  };
}
