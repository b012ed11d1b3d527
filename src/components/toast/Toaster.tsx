import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';

import { placeToasts, type Slots } from '@/lib/toastSlots';
import { lastTap } from '@/stores/lastTap.store';

import { ToastCard } from './ToastCard';
import { currentToasts, watchToasts, type Toast } from './toasts';

/** A toast of one or two lines, with its margin. */
const PLACE_HEIGHT = 60;
const FINGER = 12;
const ANIMATION = { type: 'timing', duration: 0 } as const;

/** A place keeps its height once its toast has gone, so that those above stay put. */
function Place({ toast }: { toast?: Toast }): ReactElement {
  const [height, setHeight] = useState(PLACE_HEIGHT);
  return (
    <View
      pointerEvents="box-none"
      style={toast ? undefined : { height }}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      {toast && <ToastCard key={toast.key} toast={toast} />}
    </View>
  );
}

interface StackProps {
  places: (Toast | undefined)[];
}

const CONFIG = {
  stack: ({ props }: ToastConfigParams<Partial<StackProps> | undefined>) => (
    <View pointerEvents="box-none" className="w-full max-w-column flex-col-reverse px-4">
      {props?.places?.map((toast, place) => (
        <Place key={place} toast={toast} />
      ))}
    </View>
  ),
};

/** Shows the pending undos and the notices, `above` points over the screen's lower edge. */
export function Toaster({ above }: { above: number }): ReactElement {
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height + 8 : 0));
  const bottom = Math.max(above, keyboard);
  const floor = useWindowDimensions().height - bottom;

  // An Undo that came up under the finger would take the next tap on the same food.
  const isUnderFinger = useEffectEvent((place: number): boolean => {
    const centre = floor - (place + 0.5) * PLACE_HEIGHT;
    return Math.abs(lastTap.getState().y - centre) < PLACE_HEIGHT / 2 + FINGER;
  });

  useEffect(() => {
    let slots: Slots = [];
    const place = (): void => {
      const toasts = new Map(currentToasts().map((toast) => [toast.key, toast]));
      slots = placeToasts(
        slots,
        [...toasts.keys()],
        (key, at) => toasts.get(key)?.followsLog === true && isUnderFinger(at),
      );
      ToastMessage.show({ props: { places: slots.map((key) => toasts.get(key ?? '')) } });
    };
    place();
    return watchToasts(place);
  }, []);

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0" style={{ bottom }}>
      <ToastMessage
        config={CONFIG}
        type="stack"
        position="bottom"
        bottomOffset={0}
        autoHide={false}
        swipeable={false}
        avoidKeyboard={false}
        animationConfig={ANIMATION}
      />
    </View>
  );
}
