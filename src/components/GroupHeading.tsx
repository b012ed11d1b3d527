import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function GroupHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-2 pb-2">
      <AppText kind="heading" role="heading" aria-level={2} className="shrink">
        {title}
      </AppText>
      {children}
    </View>
  );
}
