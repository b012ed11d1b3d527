import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { FoodRow } from '@/components/FoodRow';
import { ListCell } from '@/components/ListCell';
import { IconTap } from '@/components/Tap';
import { plural } from '@/lib/plural';
import type { Favorite } from '@/types/journal.types';

interface FavoriteRowProps {
  favorite: Favorite;
  isFirst: boolean;
  isLast: boolean;
  onLog: (event: GestureResponderEvent) => void;
  onOptions: () => void;
}

export function FavoriteRow({
  favorite,
  onLog,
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
        onPress={onLog}
        onLongPress={onOptions}
      />
      <IconTap
        icon={EllipsisVertical}
        label={`Edit or remove ${favorite.name}`}
        onPress={onOptions}
      />
    </ListCell>
  );
}
