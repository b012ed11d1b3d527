import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { attempt } from '@/actions/attempt';
import { deleteEntry } from '@/actions/delete.actions';
import { FoodRow } from '@/components/FoodRow';
import { Icon } from '@/components/Icon';
import { useSlideIn, type SHIFT } from '@/hooks/useSlideIn';
import { useSettings } from '@/stores/settings.store';
import type { Entry } from '@/types/journal.types';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];
const START_AT = 10;
const DELETE_AT = 80;
const OFF_SCREEN = -600;

interface SwipeRowProps {
  entry: Entry;
  time?: string;
  showsTime: boolean;
  isFirst: boolean;
  layout?: typeof SHIFT;
}

export function SwipeRow({ entry, time, showsTime, isFirst, layout }: SwipeRowProps): ReactElement {
  const navigation = useNavigation();
  const columns = useSettings((settings) => settings.visibleColumns);
  const { id } = entry;
  const entering = useSlideIn(id);
  const offset = useSharedValue(0);
  // Set until the row is back at rest: with a mouse, letting go also counts as a press.
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiping = swipedId === id;
  // Another day's entry may take this row over in the middle of a swipe.
  useEffect(() => offset.set(0), [id, offset]);

  const slideBack = (): void =>
    offset.set(withTiming(0, { duration: 150 }, () => scheduleOnRN(setSwipedId, null)));
  const remove = async (): Promise<void> => {
    if (!(await attempt('delete', () => deleteEntry(id)))) slideBack();
  };
  const release = (isFarEnough: boolean): void => {
    if (!isFarEnough || (swipedId ?? id) !== id) return slideBack();
    offset.set(withTiming(OFF_SCREEN, { duration: 150 }));
    void remove();
  };

  const swipe = Gesture.Pan()
    .activeOffsetX(-START_AT)
    .failOffsetY([-START_AT, START_AT])
    .onStart(() => scheduleOnRN(setSwipedId, id))
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isReleased) =>
      scheduleOnRN(release, isReleased && translationX < -DELETE_AT),
    );
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <Animated.View layout={layout} entering={entering}>
      {isSwiping && (
        <View aria-hidden className="absolute inset-0 items-end justify-center bg-danger pr-6">
          <Icon of={Trash} tone="background" />
        </View>
      )}
      <GestureDetector gesture={swipe}>
        <Animated.View style={slide}>
          <FoodRow
            food={entry}
            footnote={columns.includes('time') ? time : undefined}
            showsFootnote={showsTime}
            showsPortion={columns.includes('portion')}
            showsCalories={columns.includes('calories')}
            className={`bg-surface ${isSwiping ? 'active:opacity-100' : ''} ${isFirst ? '' : 'border-t border-separator'}`}
            accessibilityHint="Edits the entry"
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && void remove()
            }
            onPress={() => !isSwiping && navigation.navigate('Entry', { edited: entry })}
          />
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}
