import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Medication } from '@/lib/domain/medication';
import { useMedications } from '@/lib/hooks/core/contexts';
import { useRemoveMedication } from '@/lib/hooks/profile/medications';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Caption, Text } from '../ui/Text';
import { MedicationSheet } from './MedicationSheet';
import { RowCard } from './RowCard';

export function MedicationList(): ReactElement {
  const { t } = useTranslation();
  const medications = useMedications().filter(({ archived }) => !archived);
  const remove = useRemoveMedication();
  const [sheet, setSheet] = useState<{ medication?: Medication } | null>(null);
  const close = (): void => setSheet(null);

  return (
    <>
      {medications.length === 0 ? (
        <Card title={t('profile.medications.none')}>
          <Text tone="muted">{t('profile.medications.noneHelp')}</Text>
        </Card>
      ) : (
        <RowCard role="list">
          {medications.map((medication) => (
            <View
              key={medication.id}
              role="listitem"
              className="flex-row flex-wrap items-center justify-end py-1.5 pr-1 pl-3"
            >
              <View accessible className="max-w-full grow">
                <Text bold>{medication.name}</Text>
                <Caption>{t(`common.kind.${medication.kind}`)}</Caption>
              </View>
              <View className="flex-row">
                <IconButton
                  icon="create-outline"
                  label={t('profile.medications.editOne', { name: medication.name })}
                  onPress={() => setSheet({ medication })}
                />
                <IconButton
                  icon="trash-outline"
                  tone="muted"
                  label={t('profile.medications.deleteOne', { name: medication.name })}
                  onPress={() => remove(medication)}
                />
              </View>
            </View>
          ))}
        </RowCard>
      )}
      <Button icon="add" label={t('profile.medications.add')} onPress={() => setSheet({})} />
      {sheet && <MedicationSheet medication={sheet.medication} onSaved={close} onClose={close} />}
    </>
  );
}
