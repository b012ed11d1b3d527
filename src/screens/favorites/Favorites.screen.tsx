import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { AddPill } from '@/components/AddPill';
import { ChoiceDialog } from '@/components/dialog/ChoiceDialog';
import { EmptyState, ReadFailed } from '@/components/EmptyState';
import { SHIFT } from '@/components/SlideIn';
import { useSingleTap } from '@/components/useSingleTap';
import { COLUMN, PageLayout, TOAST_ROOM } from '@/layouts/Page.layout';
import { caloriesLabel, portionLabel } from '@/lib/food';
import { removeFavorite } from '@/stores/favorite.actions';
import { loadFavorites } from '@/stores/journal.queries';
import { useJournalQuery } from '@/stores/useJournalQuery';
import type { Favorite } from '@/types/journal.types';

import { FavoriteRow } from './components/FavoriteRow';

export function FavoritesScreen(): ReactElement {
  const navigation = useNavigation();
  const { data: favorites, hasFailed, retry } = useJournalQuery(loadFavorites);
  const [held, setHeld] = useState<Favorite | null>(null);
  const singleTap = useSingleTap();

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
    <PageLayout title="Favorites" subtitle={favorites?.length ? 'Tap to log' : undefined}>
      <Animated.FlatList
        data={favorites}
        renderItem={({ item, index }) => (
          <FavoriteRow
            favorite={item}
            isFirst={index === 0}
            isLast={item === favorites?.at(-1)}
            singleTap={singleTap}
            onOptions={setHeld}
          />
        )}
        ListEmptyComponent={hasFailed ? <ReadFailed onRetry={retry} /> : favorites && empty}
        itemLayoutAnimation={SHIFT}
        contentContainerStyle={[COLUMN, { paddingBottom: TOAST_ROOM }]}
      />
      {held && (
        <ChoiceDialog
          title={held.name}
          note={`${portionLabel(held)}, ${caloriesLabel(held.calories)}`}
          choices={[
            { label: 'Edit', onPress: () => navigation.navigate('Favorite', { favorite: held }) },
            { label: 'Remove', variant: 'danger-soft', onPress: () => void removeFavorite(held) },
          ]}
          closeLabel="Cancel"
          onClose={() => setHeld(null)}
        />
      )}
    </PageLayout>
  );
}
