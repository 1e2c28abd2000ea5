import { useWindowDimensions } from 'react-native';

/** The system's text is so large that words need a line to themselves, or a long one would be cut in two. */
export const useIsTextLarge = () => useWindowDimensions().fontScale > 1.5;

/** For words across from an amount, in a line that wraps: the amount moves below before the words are squeezed. */
export function useWordsBesideAmount() {
  const { fontScale } = useWindowDimensions();
  return { flex: 1, minWidth: Math.min(180, 100 * fontScale) };
}
