import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { useIsInView } from '@/queries/useIsInView';

/** The padded, centred column that each screen's scrolling content stands in. */
export const COLUMN: ViewStyle = { width: '100%', maxWidth: 600, alignSelf: 'center', padding: 16 };

/** Lets the end of a list scroll clear of two toasts. */
export const TOAST_ROOM = 144;

export function PageTitle({ children }: { children?: string }): ReactElement {
  return (
    <AppText kind="title" role="heading" maxFontSizeMultiplier={1.6}>
      {children}
    </AppText>
  );
}

/** A hidden tab is not laid out again for a keyboard that a form has opened. */
function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" enabled={useIsInView()} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

interface PageLayoutProps {
  title?: string;
  subtitle?: string;
  /** Stands in place of the title. */
  header?: ReactNode;
  /** For a page with a field, so that its end can scroll clear of the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export function PageLayout(props: PageLayoutProps): ReactElement {
  const { title, subtitle, header, avoidsKeyboard, children } = props;
  const { top } = useSafeAreaInsets();
  const page = (
    <View className="flex-1 bg-background">
      <View className="z-10 rounded-b-3xl bg-surface shadow-bar" style={{ paddingTop: top }}>
        <View className="w-full max-w-column self-center">
          {header ?? (
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4 py-3.5">
              <PageTitle>{title}</PageTitle>
              {subtitle ? <AppText kind="note">{subtitle}</AppText> : null}
            </View>
          )}
        </View>
      </View>
      {children}
    </View>
  );
  return avoidsKeyboard ? <AboveKeyboard>{page}</AboveKeyboard> : page;
}
