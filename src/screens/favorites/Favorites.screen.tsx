import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { removeFavorite } from '@/actions/favorite.actions';
import { AddPill } from '@/components/AddPill';
import { ChoiceDialog } from '@/components/dialog/ChoiceDialog';
import { EmptyState, ReadFailed } from '@/components/EmptyState';
import { SHIFT } from '@/hooks/useSlideIn';
import { COLUMN, PageLayout, TOAST_ROOM } from '@/layouts/Page.layout';
import { caloriesLabel, portionLabel } from '@/lib/food';
import type { Favorite } from '@/types/journal.types';

import { FavoriteRow } from './components/FavoriteRow';
import { useSteadyFavorites } from './hooks/useSteadyFavorites';

export function FavoritesScreen(): ReactElement {
  const navigation = useNavigation();
  const { ids, isError, refetch } = useSteadyFavorites();
  const [held, setHeld] = useState<Favorite | null>(null);
  const count = ids?.length ?? 0;

  const empty = (
    <EmptyState
      icon={Star}
      title="No favorites yet"
      note="Turn on the star when you add a meal. It then logs from here in one tap."
    >
      <AddPill />
    </EmptyState>
  );

  return (
    <PageLayout title="Favorites" subtitle={count > 0 ? 'Tap to log' : undefined}>
      {isError && <ReadFailed onRetry={refetch} />}
      <Animated.FlatList
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item, index }) => (
          <FavoriteRow
            id={item}
            isFirst={index === 0}
            isLast={index === count - 1}
            onOptions={setHeld}
          />
        )}
        ListEmptyComponent={ids && !isError ? empty : null}
        itemLayoutAnimation={SHIFT}
        // With it, an animated list's last row blinks on Android when one is removed.
        removeClippedSubviews={false}
        contentContainerStyle={[COLUMN, { paddingBottom: TOAST_ROOM }]}
      />
      {held && (
        <ChoiceDialog
          title={held.name}
          note={`${portionLabel(held)}, ${caloriesLabel(held.calories)}`}
          choices={[
            { label: 'Edit', onPress: () => navigation.navigate('Favorite', { favorite: held }) },
            {
              label: 'Remove',
              variant: 'danger-soft',
              onPress: () => void removeFavorite(held.id),
            },
          ]}
          closeLabel="Cancel"
          onClose={() => setHeld(null)}
        />
      )}
    </PageLayout>
  );
}
