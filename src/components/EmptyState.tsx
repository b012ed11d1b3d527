import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PillButton } from './PillButton';

interface EmptyStateProps {
  icon?: LucideIcon;
  title: string;
  note?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, note, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-2 py-4">
      {icon && <Icon of={icon} tone="muted" size={40} strokeWidth={1.5} />}
      <AppText kind="heading" role="heading" aria-level={2} className="max-w-full text-center">
        {title}
      </AppText>
      {note ? (
        <AppText kind="note" className="text-center">
          {note}
        </AppText>
      ) : null}
      <View className="mt-2 max-w-full flex-row flex-wrap justify-center gap-2">{children}</View>
    </View>
  );
}

export function ReadFailed({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <EmptyState icon={CircleAlert} title="Couldn't read the journal" note="Nothing was changed.">
      <PillButton label="Retry" onPress={() => void onRetry()} />
    </EmptyState>
  );
}
