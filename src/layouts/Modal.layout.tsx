import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/LiveText';
import { IconTap } from '@/components/Tap';

import { COLUMN } from './Page.layout';

export interface ModalLayoutProps {
  title: string;
  closeLabel?: string;
  /** Stands in the header, where no keyboard covers it. So does the failure. */
  action?: ReactNode;
  failure?: string | null;
  /** For a form, all of which must fit above the keyboard. */
  isTight?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  onScrollLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

export function ModalLayout({
  title,
  closeLabel = 'Cancel',
  action,
  failure,
  isTight,
  scrollRef,
  onScrollLayout,
  children,
}: ModalLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {/* An iOS sheet already starts below the status bar. */}
      <View
        className="z-10 rounded-b-3xl bg-surface shadow-bar"
        style={{ paddingTop: Platform.OS === 'ios' ? 4 : top }}
      >
        <View className="w-full max-w-column self-center py-2 pr-3 pl-1">
          <View className="flex-row flex-wrap items-center justify-end gap-1.5">
            <IconTap
              icon={X}
              label={closeLabel}
              tone="foreground"
              onPress={() => navigation.goBack()}
            />
            <AppText kind="heading" role="heading" className="-ml-1.5 shrink grow text-base">
              {title}
            </AppText>
            {action}
          </View>
          <View className="px-3">
            <ErrorText>{failure}</ErrorText>
          </View>
        </View>
      </View>
      <KeyboardAwareScrollView
        ref={scrollRef}
        onLayout={onScrollLayout}
        bottomOffset={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          COLUMN,
          isTight ? { gap: 8, paddingTop: 10 } : { gap: 16 },
          { paddingBottom: bottom + 16 },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}
