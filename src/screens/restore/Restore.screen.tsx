import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { pickFile } from '@/actions/backup.actions';
import { confirmRestore, openFile } from '@/actions/restoreSteps.actions';
import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { ModalLayout } from '@/layouts/Modal.layout';
import { useBackup } from '@/stores/backup.store';
import { useRestore } from '@/stores/restore.store';
import type { FileContents } from '@/types/backup.types';

import { DateChoice } from './components/DateChoice';
import { PreviewCard } from './components/PreviewCard';
import { ProgressCard } from './components/ProgressCard';
import { RefusalCard } from './components/RefusalCard';

export function RestoreScreen(): ReactElement {
  const navigation = useNavigation();
  const file = useBackup(({ picked }) => picked);
  const { progress, finding, failure } = useRestore();
  useEffect(() => (file ? openFile(file) : undefined), [file]);

  const shown = progress ? null : finding;
  const confirm = async (contents: FileContents): Promise<void> => {
    if (await confirmRestore(contents)) navigation.goBack();
  };

  return (
    <ModalLayout title="Restore" failure={failure}>
      <AppText kind="note" className="px-1">
        {file?.name}
      </AppText>
      {progress && <ProgressCard {...progress} />}
      {shown?.kind === 'refused' && <RefusalCard message={shown.message} />}
      {shown?.kind === 'question' && <DateChoice question={shown} />}
      {shown?.kind === 'preview' && (
        <PreviewCard preview={shown} onConfirm={() => void confirm(shown.contents)} />
      )}
      <PillButton
        label="Choose another file"
        variant="tertiary"
        onPress={() => void pickFile()}
        isDisabled={progress !== null}
      />
    </ModalLayout>
  );
}
