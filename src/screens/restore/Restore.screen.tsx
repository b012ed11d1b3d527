import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { closeFile, confirmRestore, pickFile } from '@/actions/restoreSteps.actions';
import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { ModalLayout } from '@/layouts/Modal.layout';
import { useRestore } from '@/stores/restore.store';
import type { FileContents } from '@/types/backup.types';

import { DateChoice } from './components/DateChoice';
import { PreviewCard } from './components/PreviewCard';
import { ProgressCard } from './components/ProgressCard';
import { RefusalCard } from './components/RefusalCard';

export function RestoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { file, stage, failure } = useRestore();
  useEffect(() => closeFile, []);

  const confirm = async (contents: FileContents): Promise<void> => {
    if (await confirmRestore(contents)) navigation.goBack();
  };
  // In the header, since a preview can be longer than the screen.
  const action = stage?.kind === 'preview' && stage.canRestore && (
    <PillButton label="Restore" className="min-h-11" onPress={() => void confirm(stage.contents)} />
  );

  return (
    <ModalLayout title="Restore" action={action} failure={failure}>
      <AppText kind="note" className="px-1">
        {file?.name}
      </AppText>
      {stage?.kind === 'working' && <ProgressCard {...stage} />}
      {stage?.kind === 'refused' && <RefusalCard message={stage.message} />}
      {stage?.kind === 'question' && <DateChoice question={stage} />}
      {stage?.kind === 'preview' && <PreviewCard preview={stage} />}
      <PillButton
        label="Choose another file"
        variant="tertiary"
        onPress={() => void pickFile()}
        isDisabled={stage?.kind === 'working'}
      />
    </ModalLayout>
  );
}
