import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { isScreenReaderOn } from '@/services/screenReader.service';

import { AppText } from '../AppText';
import { ErrorText, LiveText } from '../LiveText';
import { IconTap, Tap } from '../Tap';
import type { Toast } from './toasts';

const LIFETIME = 5000;

/** Its time starts once it is seen, so that what a form has to tell waits for the form to close. */
export function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { subject, message, note, action, isError, isRunning } = toast;
  const isStacked = useIsLargeText();
  const [isReading, setIsReading] = useState(false);
  useEffect(() => void isScreenReaderOn().then(setIsReading), []);

  const [seen, setSeen] = useState<Toast['subject'] | null>(null);
  if (useIsFocused() && seen !== subject) setSeen(subject);

  const stays = toast.isLasting || (isReading && action !== undefined);
  const close = useEffectEvent(toast.close);
  useEffect(() => {
    if (stays || isRunning || seen !== subject) return;
    const timer = setTimeout(() => close(), LIFETIME);
    return () => clearTimeout(timer);
  }, [stays, isRunning, seen, subject]);

  return (
    <View
      className={`mt-2 min-h-13 flex-row flex-wrap content-center items-center justify-end rounded-3xl bg-raised py-1 pr-2 pl-5 shadow-raised ${toast.isNarrow ? 'mr-14' : ''}`}
    >
      <View
        className={`min-h-11 justify-center py-0.5 pr-2 ${isStacked ? 'w-full' : 'grow basis-32'}`}
      >
        <LiveText kind="label" className={isError ? 'text-danger' : undefined} numberOfLines={4}>
          {message}
        </LiveText>
        <ErrorText>{note}</ErrorText>
      </View>
      {/* Not cancelable, or the toast library would take any tap that drifts by 2 pt for a swipe. */}
      <View className="max-w-full flex-row">
        {action && (
          <Tap
            cancelable={false}
            accessibilityHint={message}
            onPress={action.run}
            className="shrink justify-center px-3"
          >
            <AppText kind="label" className="font-bold text-accent">
              {action.label}
            </AppText>
          </Tap>
        )}
        {stays && <IconTap cancelable={false} icon={X} label="Dismiss" onPress={toast.close} />}
      </View>
    </View>
  );
}
