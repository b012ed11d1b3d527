import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { BACKS_UP_TO_FOLDER, backUp, shareBackup } from '@/actions/backup.actions';
import { Tap } from '@/components/Tap';
import { useOpenRestore } from '@/hooks/useOpenRestore';
import { dayNameInSentence } from '@/lib/time/labels';
import { useLastBackupDay } from '@/queries/backup.queries';
import { useBackup } from '@/stores/backup.store';
import { useCalendar } from '@/stores/clock.store';

import { Group, LinkRow, RowTitle } from './SettingsRows';

function BackUpRow(): ReactElement {
  const calendar = useCalendar();
  const { data: day } = useLastBackupDay();
  const isBackingUp = useBackup((state) => state.isBackingUp);
  const made = day ? `Last made ${dayNameInSentence(day, calendar)}` : 'None made yet';
  const status = isBackingUp ? 'Backing up…' : made;
  // A blank line holds the row's height until the day is read.
  const description = day === undefined ? '\u00a0' : status;
  return (
    <Tap
      isOnce
      aria-label={day === undefined ? 'Back up' : `Back up, ${status}`}
      onPress={() => void backUp()}
      className="flex-row items-center"
    >
      <RowTitle icon={HardDriveDownload} title="Back up" description={description} />
    </Tap>
  );
}

export function DataGroup(): ReactElement {
  const navigation = useNavigation();
  const openRestore = useOpenRestore();
  return (
    <Group
      title="Your data"
      note="Your journal is only on this device, and is left out of cloud backups. A backup file takes it to a new phone."
    >
      <BackUpRow />
      {BACKS_UP_TO_FOLDER && (
        <LinkRow icon={Share2} title="Share a backup" onPress={() => void shareBackup()} />
      )}
      <LinkRow icon={FileUp} title="Restore from a file" onPress={openRestore} />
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
