import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { latestCopy } from '@/lib/domain/backup/copies';
import { repair } from '@/lib/hooks/backup/repair';
import { refreshCopies, useBackupStatus, when } from '@/lib/hooks/backup/status';
import { useIsBusy } from '@/lib/hooks/longJobs';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { JobOutcome } from './JobOutcome';

interface ChoiceProps {
  label: string;
  help: string;
  isBest?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function Choice({ label, help, isBest, disabled, onPress }: ChoiceProps): ReactElement {
  const isBusy = useIsBusy();
  return (
    <View className="gap-0.5">
      <Button
        look={isBest ? 'primary' : 'outline'}
        label={label}
        disabled={disabled || isBusy}
        onPress={onPress}
      />
      <Text size="small" tone="muted" className="px-2 text-center">
        {help}
      </Text>
    </View>
  );
}

/** The ways to repair a damaged diary. They work even if it could not be opened. */
export function RepairChoices(): ReactElement {
  const { t } = useTranslation();
  const copy = useBackupStatus(({ copies }) => latestCopy(copies));
  useEffect(() => void refreshCopies(), []);
  return (
    <>
      <Text>{t('backup.repair.fileIsKept')}</Text>
      <JobOutcome job="repair" />
      <Choice
        label={t('backup.repair.latestCopy')}
        help={copy ? t('backup.repair.latestCopyHelp', { when: when(copy.atMs) }) : t('backup.copies.none')}
        isBest={Boolean(copy)}
        disabled={!copy}
        onPress={() => repair('latestCopy')}
      />
      <Choice
        label={t('backup.repair.readable')}
        help={t('backup.repair.readableHelp')}
        isBest={!copy}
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
