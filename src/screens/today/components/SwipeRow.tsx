import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { FoodRow } from '@/components/FoodRow';
import { Icon } from '@/components/Icon';
import { memoRow } from '@/components/memoRow';
import { eatenTimeLabel } from '@/lib/time/labels';
import { useCalendar } from '@/stores/clock.store';
import { DELETE_FAILED, deleteEntry } from '@/stores/delete.actions';
import { useSettings } from '@/stores/settings.store';
import { attempt } from '@/stores/toast.store';
import type { Entry } from '@/types/journal.types';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

function DeleteSign(): ReactElement {
  return (
    <View aria-hidden className="w-full items-end justify-center bg-danger pr-6">
      <Icon of={Trash} tone="background" />
    </View>
  );
}

export const SwipeRow = memoRow(function SwipeRow({ entry }: { entry: Entry }): ReactElement {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const columns = useSettings((settings) => settings.visibleColumns);
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, letting go after a swipe also counts as a press.
  const isSwiping = useRef(false);

  const remove = async (): Promise<void> => {
    if (!(await attempt(() => deleteEntry(entry.id), DELETE_FAILED))) swipeable.current?.close();
  };

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={() => <DeleteSign />}
      rightThreshold={80}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={() => void remove()}
    >
      <View className="bg-surface" onTouchStart={() => (isSwiping.current = false)}>
        <FoodRow
          food={entry}
          time={columns.includes('time') ? eatenTimeLabel(entry.eatenAt, calendar) : undefined}
          showsPortion={columns.includes('portion')}
          showsCalories={columns.includes('calories')}
          accessibilityHint="Edits the entry"
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && void remove()
          }
          onPress={() => !isSwiping.current && navigation.navigate('Entry', { edited: entry })}
        />
      </View>
    </Swipeable>
  );
});
