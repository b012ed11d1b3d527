import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { memo, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { logAgain } from '@/actions/log.actions';
import { FoodRow } from '@/components/FoodRow';
import { ListCell } from '@/components/ListCell';
import { IconTap } from '@/components/Tap';
import { useSlideIn } from '@/hooks/useSlideIn';
import { MEALS } from '@/lib/meals';
import { eatenTimeLabel } from '@/lib/time/labels';
import { useCalendar } from '@/stores/clock.store';

import type { EntryItem } from '../hooks/useHistory';

interface HistoryRowProps extends EntryItem {
  beforeLog: () => void;
}

/** Compared by value, since one new entry shifts every row in its page. */
export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps): ReactElement {
  const { entry, beforeLog, ...cell } = props;
  const navigation = useNavigation();
  const calendar = useCalendar();
  const entering = useSlideIn(entry.id);
  const row = (
    <ListCell {...cell}>
      <FoodRow
        food={entry}
        detail={eatenTimeLabel(entry.eatenAt, calendar)}
        footnote={MEALS[entry.mealType].name}
        className="flex-1 pr-1"
        accessibilityHint="Edits the entry"
        onPress={() => navigation.navigate('Entry', { edited: entry })}
      />
      <IconTap
        icon={CopyPlus}
        tone="accent"
        label={`Log again: ${entry.name}`}
        isOnce
        onPress={() => {
          beforeLog();
          void logAgain(entry);
        }}
      />
    </ListCell>
  );
  return entering ? <Animated.View entering={entering}>{row}</Animated.View> : row;
}, isEqual);
