import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';

/** The height above the tab bar that lists and toasts keep clear. */
export const ADD_BUTTON_ROOM = 84;

export function AddButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <View
      pointerEvents="box-none"
      className="absolute bottom-4 w-full max-w-column items-end self-center px-4"
    >
      <Tap
        aria-label="Add entry"
        onPress={() => navigation.navigate('Entry')}
        className="size-14 items-center justify-center rounded-full bg-accent shadow-lg"
      >
        <Icon of={Plus} tone="accent-foreground" size={28} strokeWidth={2.5} />
      </Tap>
    </View>
  );
}
