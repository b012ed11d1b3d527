import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const KINDS = {
  title: 'text-2xl font-semibold text-foreground',
  heading: 'text-lg font-semibold text-foreground',
  strong: 'text-base font-medium text-foreground',
  label: 'text-sm font-medium text-foreground',
  note: 'text-sm font-normal text-muted',
  caption: 'text-xs font-normal text-muted',
  figure: 'text-base font-bold text-foreground tabular-nums',
};

export interface AppTextProps extends TextProps {
  kind: keyof typeof KINDS;
}

export function AppText({ kind, className, ...props }: AppTextProps): ReactElement {
  return <Text className={cn(KINDS[kind], className)} {...props} />;
}
