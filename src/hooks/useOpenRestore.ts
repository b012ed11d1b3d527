import { useNavigation } from '@react-navigation/native';

import { pickFile } from '@/actions/restoreSteps.actions';

/** Opens the system's file picker, and then the Restore screen if a file was picked. */
export function useOpenRestore(): () => void {
  const navigation = useNavigation();
  return () => void pickFile().then((isPicked) => isPicked && navigation.navigate('Restore'));
}
