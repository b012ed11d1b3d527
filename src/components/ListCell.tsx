import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, for lists that mount their rows one by one. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  return (
    <View
      className={cn(
        'flex-row items-center bg-surface pr-2',
        isFirst ? 'rounded-t-3xl' : 'border-t border-separator',
        isLast && 'rounded-b-3xl',
      )}
    >
      {children}
    </View>
  );
}
