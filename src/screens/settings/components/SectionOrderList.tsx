import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useDeferredValue, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';

import { changeSettings } from '@/actions/settings.actions';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListCell } from '@/components/ListCell';
import { IconTap } from '@/components/Tap';
import { COLUMN, TOAST_ROOM } from '@/layouts/Page.layout';
import { announce } from '@/services/screenReader.service';
import { useSettings } from '@/stores/settings.store';
import { SECTIONS, type Section } from '@/types/settings.types';

import { GroupCaption } from './SettingsRows';

const NAMES: Record<Section, string> = { ring: 'Ring', stats: 'Stats', meals: 'Meals' };

async function moveSection(from: number, to: number): Promise<void> {
  const sectionOrder = reorderItems(useSettings.getState().sectionOrder, from, to);
  if (await changeSettings({ sectionOrder }))
    announce(`Order: ${sectionOrder.map((section) => NAMES[section]).join(', ')}`);
}

function SectionRow({ section, index }: { section: Section; index: number }): ReactElement {
  const startDrag = useReorderableDrag();
  const name = NAMES[section];
  const isFirst = index === 0;
  const isLast = index === SECTIONS.length - 1;
  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPressIn={startDrag}
        className="drag-grip min-h-14 w-12 items-center justify-center"
      >
        <Icon of={GripVertical} tone="muted" />
      </Pressable>
      <AppText kind="strong" className="flex-1">
        {name}
      </AppText>
      <IconTap
        icon={ArrowUp}
        label={`Move up: ${name}`}
        disabled={isFirst}
        onPress={() => void moveSection(index, index - 1)}
      />
      <IconTap
        icon={ArrowDown}
        label={`Move down: ${name}`}
        disabled={isLast}
        onPress={() => void moveSection(index, index + 1)}
      />
    </ListCell>
  );
}

/** The whole page scrolls as this list, since nesting one in a scroll view can freeze Android. */
export function SectionOrderList({
  above,
  below,
}: {
  above: ReactElement;
  below: ReactElement;
}): ReactElement {
  const order = useSettings((settings) => settings.sectionOrder);
  // Half of the page's views, and all out of sight at first, so they are drawn second.
  const footer = useDeferredValue(below, null);
  return (
    <ReorderableList
      id="settings-list"
      data={order}
      keyExtractor={(section) => section}
      renderItem={({ item, index }) => <SectionRow section={item} index={index} />}
      onReorder={({ from, to }) => void moveSection(from, to)}
      ListHeaderComponent={
        <View className="gap-4">
          {above}
          <GroupCaption>Order on Today</GroupCaption>
        </View>
      }
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[COLUMN, { paddingBottom: TOAST_ROOM }]}
    />
  );
}
