import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddPill } from '@/components/AddPill';
import { EmptyState } from '@/components/EmptyState';

export function NoHistory({ search }: { search: string }): ReactElement {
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
          <AddPill />
        </EmptyState>
      )}
    </View>
  );
}
