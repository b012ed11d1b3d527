import { Chip as HeroChip } from 'heroui-native/chip';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useControl, type TapProps } from './Tap';

const LOOKS = {
  filled: { variant: 'secondary', border: 'border-default' },
  outlined: { variant: 'tertiary', border: 'border-outline' },
  chosen: { variant: 'soft', border: 'border-accent' },
} as const;

export interface ChipProps extends Omit<TapProps, 'children'> {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  look?: keyof typeof LOOKS;
}

/** A small pill with one or two lines. */
export function Chip({
  title,
  caption,
  icon,
  isIconFilled,
  look = 'outlined',
  className = '',
  ...props
}: ChipProps): ReactElement {
  const { variant, border } = LOOKS[look];
  const control = useControl({
    ...props,
    className: `max-w-68 gap-1.5 self-auto rounded-3xl border py-0 ${border} ${className}`,
  });
  return (
    <HeroChip variant={variant} {...control}>
      {icon && <Icon of={icon} tone="accent" size={15} isFilled={isIconFilled} />}
      <View className="shrink">
        <AppText kind="label" numberOfLines={1} className="leading-tight">
          {title}
        </AppText>
        {caption ? (
          <AppText kind="caption" numberOfLines={1}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </HeroChip>
  );
}
