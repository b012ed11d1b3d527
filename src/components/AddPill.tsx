import type { ReactElement } from 'react';

import { useOpenAdd } from '@/hooks/useOpenAdd';

import { PillButton } from './PillButton';

/** The way on from an empty list. */
export function AddPill(): ReactElement {
  const openAdd = useOpenAdd();
  return <PillButton label="Add" onPress={() => openAdd()} />;
}
