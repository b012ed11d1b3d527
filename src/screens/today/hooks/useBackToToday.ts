import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { showDay } from '@/stores/shownDay.store';

/** On a past day, Android's Back returns to today before it leaves the app. */
export function useBackToToday(isPast: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isPast || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      // A form over the day closes first.
      if (!navigation.isFocused()) return false;
      showDay(null);
      return true;
    });
    return () => back.remove();
  }, [isPast, navigation]);
}
