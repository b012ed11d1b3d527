import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const text = tv({
  variants: {
    kind: {
      title: 'text-3xl font-semibold text-foreground',
      heading: 'text-lg font-semibold text-foreground',
      strong: 'text-base font-medium text-foreground',
      label: 'text-sm font-medium text-foreground',
      note: 'text-sm font-normal text-muted',
      caption: 'text-xs font-normal text-muted',
      figure: 'text-base font-bold text-foreground tabular-nums',
    },
  },
});

export type AppTextProps = TextProps & Required<VariantProps<typeof text>>;

export function AppText({ kind, className, ...props }: AppTextProps): ReactElement {
  return <Text className={text({ kind, className })} {...props} />;
}
