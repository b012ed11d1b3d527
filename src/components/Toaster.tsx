import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';

import { isScreenReaderOn } from '@/services/screenReader.service';
import { dismissToast, useToasts, visibleToast, type Toast } from '@/stores/toast.store';

import { AppText } from './AppText';
import { LiveText } from './LiveText';
import { IconTap, Tap } from './Tap';
import { useIsLargeText } from './useIsLargeText';

const LIFETIME = 5000;

interface CardProps {
  toast: Toast;
  stays: boolean;
}

function ToastCard({ toast, stays }: CardProps): ReactElement {
  const { action } = toast;
  const isStacked = useIsLargeText();
  const act = (): void => {
    // Gone after the first tap, so a second does nothing.
    if (visibleToast(useToasts.getState()) !== toast) return;
    dismissToast(toast);
    void action?.run();
  };
  return (
    <View pointerEvents="box-none" className="w-full max-w-column px-4">
      <View className="min-h-13 flex-row flex-wrap content-center items-center justify-end rounded-3xl bg-foreground py-1 pr-2 pl-5">
        <LiveText
          kind="label"
          numberOfLines={4}
          className={`py-1 pr-2 text-background ${isStacked ? 'w-full' : 'flex-1'}`}
        >
          {toast.message}
        </LiveText>
        {action && (
          <Tap onPress={act} className="justify-center px-3">
            <AppText kind="label" className="font-bold text-accent-inverse">
              {action.label}
            </AppText>
          </Tap>
        )}
        {stays && (
          <IconTap icon={X} label="Dismiss" tone="background" onPress={() => dismissToast(toast)} />
        )}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted, where it would catch taps and a screen reader.
const CONFIG = {
  card: ({ isVisible, props }: ToastConfigParams<CardProps>) =>
    isVisible && <ToastCard {...props} />,
};

export function Toaster({ bottom }: { bottom: number }): ReactElement {
  const toast = useToasts(visibleToast);

  useEffect(() => {
    if (!toast) return;
    let isCurrent = true;
    void isScreenReaderOn().then((isReading) => {
      if (!isCurrent) return;
      const stays = toast.action !== undefined && (isReading || toast.kind === 'error');
      ToastMessage.show({
        props: { toast, stays },
        autoHide: !stays,
        onHide: () => isCurrent && dismissToast(toast),
      });
    });
    return () => {
      isCurrent = false;
      ToastMessage.hide();
    };
  }, [toast]);

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0" style={{ bottom }}>
      <ToastMessage
        config={CONFIG}
        type="card"
        position="bottom"
        bottomOffset={0}
        swipeable={false}
        visibilityTime={LIFETIME}
      />
    </View>
  );
}
