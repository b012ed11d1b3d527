import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';

import { FoodRow } from '@/components/FoodRow';
import { ListCell } from '@/components/ListCell';
import { memoRow } from '@/components/memoRow';
import { IconTap } from '@/components/Tap';
import type { SingleTap } from '@/components/useSingleTap';
import { plural } from '@/lib/plural';
import { logFavorite } from '@/stores/log.actions';
import type { Favorite } from '@/types/journal.types';

interface FavoriteRowProps {
  favorite: Favorite;
  isFirst: boolean;
  isLast: boolean;
  singleTap: SingleTap;
  onOptions: (favorite: Favorite) => void;
}

export const FavoriteRow = memoRow(function FavoriteRow({
  favorite,
  singleTap,
  onOptions,
  ...cell
}: FavoriteRowProps): ReactElement {
  return (
    <ListCell {...cell}>
      <FoodRow
        food={favorite}
        detail={favorite.useCount > 0 ? `used ${plural(favorite.useCount, 'time')}` : undefined}
        className="flex-1 pr-1"
        accessibilityHint="Logs it now"
        onPress={(event) => singleTap(favorite.id, event, () => void logFavorite(favorite))}
        onLongPress={() => onOptions(favorite)}
      />
      <IconTap
        icon={EllipsisVertical}
        label={`Edit or remove ${favorite.name}`}
        onPress={() => onOptions(favorite)}
      />
    </ListCell>
  );
});
