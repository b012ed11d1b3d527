import { Input } from 'heroui-native/input';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { AppText } from './AppText';
import { ErrorText } from './LiveText';
import { useIsLargeText } from './useIsLargeText';

interface LabelledProps {
  label: string;
  /** Shown beside the label. */
  hint?: string;
  children: ReactNode;
}

/** The control inside carries the label as its name, so screen readers skip the visible one. */
export function Labelled({ label, hint, children }: LabelledProps): ReactElement {
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row flex-wrap items-baseline gap-x-2 px-1">
        <AppText kind="label">{label}</AppText>
        {hint ? <AppText kind="caption">{hint}</AppText> : null}
      </View>
      {children}
    </View>
  );
}

export interface FieldProps extends TextInputProps, Omit<LabelledProps, 'children'> {
  error?: string;
  /** For a field that stands on a card, not on the page. */
  isOnCard?: boolean;
  ref?: Ref<TextInput>;
}

export function BareField({
  label,
  hint,
  error,
  isOnCard,
  className,
  ...props
}: FieldProps): ReactElement {
  return (
    <Input
      aria-label={label}
      aria-invalid={error !== undefined}
      isInvalid={error !== undefined}
      accessibilityHint={error ?? hint}
      autoComplete="off"
      variant={isOnCard ? 'secondary' : 'primary'}
      className={twMerge('w-full text-(length:--text-base)', className)}
      {...props}
    />
  );
}

export function Field({ beside, ...props }: FieldProps & { beside?: ReactNode }): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <Labelled label={props.label} hint={props.hint}>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className={isStacked ? 'w-full' : 'min-w-24 flex-1'}>
          <BareField {...props} />
        </View>
        {beside}
      </View>
      <ErrorText>{props.error}</ErrorText>
    </Labelled>
  );
}
