import { useNavigationState, useRoute } from '@react-navigation/native';

/**
 * Whether this screen is its navigator's current one. A hidden tab reads nothing until it returns,
 * but one under a modal counts as in view, so that it is up to date as the modal closes.
 */
export function useIsInView(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}
