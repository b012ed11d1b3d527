import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BareField } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { ErrorText } from '@/components/LiveText';
import { IconTap } from '@/components/Tap';
import { COLUMN } from '@/layouts/Page.layout';

export function SearchBar({
  value,
  error,
  onChange,
}: {
  value: string;
  error?: string;
  onChange: (text: string) => void;
}): ReactElement {
  return (
    <View style={[COLUMN, { paddingBottom: 4 }]}>
      <View className="justify-center">
        <BareField
          label="Search entries"
          placeholder="Search"
          value={value}
          onChangeText={onChange}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          error={error}
          className="px-11"
        />
        <View pointerEvents="none" className="absolute left-3.5">
          <Icon of={Search} tone="muted" />
        </View>
        {value !== '' && (
          <IconTap
            icon={X}
            label="Clear search"
            className="absolute right-0.5"
            onPress={() => onChange('')}
          />
        )}
      </View>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}
