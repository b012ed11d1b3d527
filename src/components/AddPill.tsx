import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PillButton } from './PillButton';

/** The way on from an empty list. */
export function AddPill(): ReactElement {
  const navigation = useNavigation();
  return <PillButton label="Add" onPress={() => navigation.navigate('Entry')} />;
}
