import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Toggle, type ToggleProps } from '@/components/Toggle';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export function GroupCaption({ children }: { children: string }): ReactElement {
  return (
    <AppText kind="note" role="heading" aria-level={2} className="px-2 pb-1.5 font-medium">
      {children}
    </AppText>
  );
}

export function GroupNote({ children }: { children: string }): ReactElement {
  return (
    <AppText kind="caption" className="px-2 pt-1.5">
      {children}
    </AppText>
  );
}

export function Group({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <GroupCaption>{title}</GroupCaption>
      <Card className="p-0">
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={`px-4 py-1 ${index > 0 ? 'border-t border-separator' : ''}`}>
            {row}
          </View>
        ))}
      </Card>
      {note ? <GroupNote>{note}</GroupNote> : null}
    </View>
  );
}

interface RowTitleProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  isDanger?: boolean;
}

export function RowTitle({ icon, title, description, isDanger }: RowTitleProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`flex-1 flex-row items-center gap-3 py-2 ${isLargeText ? 'min-w-44' : 'min-w-26'}`}
    >
      {!isLargeText && <Icon of={icon} tone={isDanger ? 'danger' : 'foreground'} />}
      <View className="flex-1">
        <AppText kind="strong" className={isDanger ? 'text-danger' : undefined}>
          {title}
        </AppText>
        {description ? <AppText kind="note">{description}</AppText> : null}
      </View>
    </View>
  );
}

export function ToggleRow({
  isOn,
  onChange,
  ...title
}: RowTitleProps & Pick<ToggleProps, 'isOn' | 'onChange'>): ReactElement {
  return (
    <Toggle label={title.title} hint={title.description} isOn={isOn} onChange={onChange}>
      <RowTitle {...title} />
    </Toggle>
  );
}

export function LinkRow({
  onPress,
  ...title
}: RowTitleProps & { onPress: () => void }): ReactElement {
  return (
    <Tap aria-label={title.title} onPress={onPress} className="flex-row items-center gap-2">
      <RowTitle {...title} />
      <Icon of={ChevronRight} tone="muted" />
    </Tap>
  );
}
