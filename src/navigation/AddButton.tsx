import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { useOpenAdd } from '@/hooks/useOpenAdd';

/** Floats over the gap in the middle of the tab bar. */
export function AddButton(): ReactElement {
  const openAdd = useOpenAdd();
  return (
    <Tap
      aria-label="Add entry"
      onPress={() => openAdd()}
      className="absolute top-1.5 size-14 items-center justify-center self-center rounded-full bg-accent shadow-raised"
    >
      <Icon of={Plus} tone="accent-foreground" size={28} strokeWidth={2.5} />
    </Tap>
  );
}
