import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { latestCopy } from '@/lib/domain/backup/copies';
import { repair } from '@/lib/hooks/backup/repair';
import { refreshCopies, useBackupStatus, useWhenText } from '@/lib/hooks/backup/status';
import { Caption, Text } from '../ui/Text';
import { JobButton, JobOutcome } from './LongJob';

type ChoiceProps = ComponentProps<typeof JobButton> & { help: string };

export function Choice({ help, ...button }: ChoiceProps): ReactElement {
  return (
    <View className="gap-0.5">
      <JobButton look="outline" {...button} />
      <Caption className="px-2 text-center">{help}</Caption>
    </View>
  );
}

/** The ways to repair a damaged diary. They work even if it could not be opened. */
export function RepairChoices(): ReactElement {
  const { t } = useTranslation();
  const copy = useBackupStatus(({ copies }) => latestCopy(copies));
  const when = useWhenText();
  useEffect(() => void refreshCopies(), []);
  return (
    <>
      <Text>{t('backup.repair.fileIsKept')}</Text>
      <JobOutcome job="repair" />
      <Choice
        label={t('backup.repair.latestCopy')}
        help={copy ? t('backup.repair.latestCopyHelp', { when: when(copy.atMs) }) : t('backup.copies.none')}
        look={copy ? 'primary' : 'outline'}
        disabled={!copy}
        onPress={() => repair('latestCopy')}
      />
      <Choice
        label={t('backup.repair.readable')}
        help={t('backup.repair.readableHelp')}
        look={copy ? 'outline' : 'primary'}
        onPress={() => repair('readable')}
      />
      <Choice
        label={t('backup.repair.startAgain')}
        help={t('backup.repair.startAgainHint')}
        onPress={() => repair('nothing')}
      />
    </>
  );
}
