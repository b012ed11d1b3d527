import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';

/** The padded, centred column that each screen's scrolling content stands in. */
export const COLUMN: ViewStyle = { width: '100%', maxWidth: 600, alignSelf: 'center', padding: 16 };

/** Lets the end of a list scroll clear of a toast. */
export const TOAST_ROOM = 80;

interface PageLayoutProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function PageLayout({ title, subtitle, children }: PageLayoutProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <View className="z-10 rounded-b-3xl bg-surface shadow-bar" style={{ paddingTop: top }}>
        <View className="w-full max-w-column flex-row flex-wrap items-baseline justify-between gap-x-3 self-center px-6 py-4">
          <AppText kind="title" role="heading" maxFontSizeMultiplier={1.6}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText kind="strong" className="text-muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}
