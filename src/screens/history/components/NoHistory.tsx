import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';

export function NoHistory({ search }: { search: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="pt-8">
      {search ? (
        <EmptyState
          icon={SearchX}
          title={`No matches for '${search}'`}
          note="Try fewer words, or part of a name."
        />
      ) : (
        <EmptyState
          icon={CalendarDays}
          title="No entries yet"
          note="What you log is kept here, day by day."
        >
          <PillButton label="Add" onPress={() => navigation.navigate('Entry')} />
        </EmptyState>
      )}
    </View>
  );
}
