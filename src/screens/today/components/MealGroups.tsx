import { useNavigation } from '@react-navigation/native';
import { Surface } from 'heroui-native/surface';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AddPill } from '@/components/AddPill';
import { AppText } from '@/components/AppText';
import { CountingText } from '@/components/CountingText';
import { EmptyState } from '@/components/EmptyState';
import { GroupHeading } from '@/components/GroupHeading';
import { memoRow } from '@/components/memoRow';
import { PillButton } from '@/components/PillButton';
import { SHIFT, SlideIn } from '@/components/SlideIn';
import { MEALS } from '@/lib/meals';
import { plural } from '@/lib/plural';
import { sumCalories } from '@/lib/stats';
import { useSettings } from '@/stores/settings.store';
import { MEAL_TYPES, type Entry } from '@/types/journal.types';

import { SwipeRow } from './SwipeRow';

const MealGroup = memoRow(function MealGroup({
  title,
  entries,
}: {
  title: string;
  entries: Entry[];
}): ReactElement {
  return (
    <>
      <GroupHeading title={title}>
        {entries.some(({ calories }) => calories !== null) && (
          <CountingText
            kind="note"
            className="tabular-nums"
            value={sumCalories(entries)}
            suffix=" kcal"
          />
        )}
      </GroupHeading>
      <Surface className="p-0">
        {entries.map((entry, index) => (
          <Animated.View key={entry.id} layout={SHIFT}>
            <SlideIn entryId={entry.id}>
              {index > 0 && <View className="h-px bg-separator" />}
              <SwipeRow entry={entry} />
            </SlideIn>
          </Animated.View>
        ))}
      </Surface>
    </>
  );
});

function NoMeals(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Utensils}
      title="No meals logged today"
      note="Add what you ate, or pick a favorite."
    >
      <AddPill />
      <PillButton
        label="Favorites"
        variant="secondary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Favorites' })}
      />
    </EmptyState>
  );
}

export function MealGroups({ entries }: { entries: Entry[] }): ReactElement {
  const columns = useSettings((settings) => settings.visibleColumns);
  if (entries.length === 0) return <NoMeals />;

  const shown = MEAL_TYPES.filter((meal) => columns.includes(MEALS[meal].column));
  const hidden = entries.filter(({ mealType }) => !shown.includes(mealType)).length;
  return (
    <View className="gap-4">
      {shown.map((meal) => {
        const group = entries.filter(({ mealType }) => mealType === meal);
        return (
          group.length > 0 && (
            <Animated.View key={meal} layout={SHIFT}>
              <MealGroup title={MEALS[meal].group} entries={group} />
            </Animated.View>
          )
        );
      })}
      {hidden > 0 && (
        <AppText kind="note" className="text-center">
          The total includes {plural(hidden, 'entry', 'entries')} in hidden meal groups.
        </AppText>
      )}
    </View>
  );
}
