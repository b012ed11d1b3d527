import FileUp from 'lucide-react-native/icons/file-up';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { backUp, dismissBackupLine } from '@/actions/backup.actions';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconTap, Tap } from '@/components/Tap';
import { useOpenRestore } from '@/hooks/useOpenRestore';
import { DAYS_AT_RISK } from '@/lib/backup/heldDays';
import { useBackupOffer } from '@/queries/backup.queries';
import { useBackup } from '@/stores/backup.store';
import { useCalendar } from '@/stores/clock.store';

const AT_RISK = `${DAYS_AT_RISK} or more days are in no backup`;

/** Offers a restore to an empty journal, and a backup to one that has gone long without. */
export function BackupLine(): ReactElement | null {
  const { data: offer } = useBackupOffer(useCalendar().today);
  const isBackingUp = useBackup((state) => state.isBackingUp);
  const openRestore = useOpenRestore();

  if (offer === 'restore') {
    return (
      <Tap
        isOnce
        onPress={openRestore}
        className="max-w-full flex-row items-center gap-2 self-center px-3"
      >
        <Icon of={FileUp} tone="accent" size={18} />
        <AppText kind="label" className="shrink text-accent">
          Restore from a file
        </AppText>
      </Tap>
    );
  }
  if (offer !== 'back up') return null;
  const title = isBackingUp ? 'Backing up…' : 'Back up';
  return (
    <View className="flex-row items-center">
      <Tap
        isOnce
        aria-label={`${title}, ${AT_RISK}`}
        onPress={() => void backUp()}
        className="flex-1 flex-row items-center gap-3 pl-4"
      >
        <Icon of={HardDriveDownload} tone="muted" size={18} />
        <View className="flex-1">
          <AppText kind="label" className="text-accent">
            {title}
          </AppText>
          <AppText kind="caption">{AT_RISK}</AppText>
        </View>
      </Tap>
      <IconTap icon={X} label="Dismiss for 30 days" onPress={() => void dismissBackupLine()} />
    </View>
  );
}
