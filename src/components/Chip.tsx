import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

const LOOKS = {
  filled: 'border-default bg-default',
  outlined: 'border-outline',
  chosen: 'border-accent bg-accent-soft',
};

export interface ChipProps extends TapProps {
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
  className,
  ...props
}: ChipProps): ReactElement {
  return (
    <Tap
      className={twMerge(
        'max-w-68 flex-row items-center justify-center gap-1.5 rounded-3xl border px-3',
        LOOKS[look],
        className,
      )}
      {...props}
    >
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
    </Tap>
  );
}

/** One row that scrolls sideways to the screen's edges, and leaves the keyboard open. */
export function ChipRow({
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4"
      {...props}
    >
      {/* Holds the height of a chip at any text size, so what is below never moves. */}
      <AppText aria-hidden kind="label" className="-mr-1.5 min-h-11 py-0.5">
        {'\u200b\n\u200b'}
      </AppText>
      {children}
    </ScrollView>
  );
}
