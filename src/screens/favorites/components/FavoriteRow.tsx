import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';

import { logFavorite } from '@/actions/log.actions';
import { FoodRow } from '@/components/FoodRow';
import { ListCell } from '@/components/ListCell';
import { IconTap } from '@/components/Tap';
import { plural } from '@/lib/plural';
import { useFavorite } from '@/queries/favorites.queries';
import type { Favorite } from '@/types/journal.types';

interface FavoriteRowProps {
  id: string;
  isFirst: boolean;
  isLast: boolean;
  onOptions: (favorite: Favorite) => void;
}

export function FavoriteRow({ id, onOptions, ...cell }: FavoriteRowProps): ReactElement | null {
  const favorite = useFavorite(id);
  if (!favorite) return null;
  return (
    <ListCell {...cell}>
      <FoodRow
        food={favorite}
        detail={favorite.useCount > 0 ? `used ${plural(favorite.useCount, 'time')}` : undefined}
        className="flex-1 pr-1"
        accessibilityHint="Logs it now"
        isOnce
        onPress={() => void logFavorite(favorite)}
        onLongPress={() => onOptions(favorite)}
      />
      <IconTap
        icon={EllipsisVertical}
        label={`Edit or remove ${favorite.name}`}
        onPress={() => onOptions(favorite)}
      />
    </ListCell>
  );
}
