import { Input } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { ErrorText } from './LiveText';

interface LabelledProps {
  label: string;
  /** Shown beside the label. */
  hint?: string;
  /** Takes the hint's place. It stands above the control, where no keyboard covers it. */
  aside?: ReactNode;
  className?: string;
  children: ReactNode;
}

/** The control inside carries the label as its name, so screen readers skip the visible one. */
export function Labelled({ label, hint, aside, className, children }: LabelledProps): ReactElement {
  return (
    <View className={cn('gap-1', className)}>
      <View className="flex-row flex-wrap items-baseline gap-x-2 px-2">
        <AppText aria-hidden kind="label">
          {label}
        </AppText>
        {aside ??
          (hint ? (
            <AppText aria-hidden kind="caption" className="shrink">
              {hint}
            </AppText>
          ) : null)}
      </View>
      {children}
    </View>
  );
}

export interface FieldProps extends TextInputProps, Pick<LabelledProps, 'label' | 'hint'> {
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
      // The primary one is raised on Android, and would hide an icon that is laid over it.
      variant="secondary"
      isInvalid={error !== undefined}
      aria-label={label}
      aria-invalid={error !== undefined}
      accessibilityHint={error ?? hint}
      autoComplete="off"
      className={cn(
        'w-full rounded-3xl border px-4 text-(length:--text-base)',
        isOnCard ? 'bg-default' : 'bg-field',
        error === undefined ? 'border-separator android:border-separator' : 'border-danger',
        className,
      )}
      {...props}
    />
  );
}

interface FieldLineProps extends FieldProps, Pick<LabelledProps, 'aside'> {
  beside?: ReactNode;
  /** For the label and the input together. */
  boxClassName?: string;
}

export function Field({ beside, aside, boxClassName, ...props }: FieldLineProps): ReactElement {
  const { label, hint, error, className } = props;
  return (
    <Labelled
      label={label}
      hint={hint}
      aside={error ? <ErrorText>{error}</ErrorText> : aside}
      className={boxClassName}
    >
      {beside ? (
        <View className="flex-row flex-wrap items-center gap-2">
          <BareField {...props} className={cn('w-20 grow', className)} />
          {beside}
        </View>
      ) : (
        <BareField {...props} />
      )}
    </Labelled>
  );
}
