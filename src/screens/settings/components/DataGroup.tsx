import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Group, LinkRow } from './SettingsRows';

export function DataGroup(): ReactElement {
  const navigation = useNavigation();
  return (
    <Group
      title="Your data"
      note="Your journal is only on this device, and is left out of cloud backups."
    >
      <LinkRow icon={Share} title="Export" onPress={() => navigation.navigate('Export')} />
      <LinkRow
        icon={Trash}
        title="Delete all data"
        isDanger
        onPress={() => navigation.navigate('Erase')}
      />
    </Group>
  );
}
