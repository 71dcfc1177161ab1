import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CARB_UNITS } from '@/lib/domain/carbs';
import { GLUCOSE_UNITS } from '@/lib/domain/glucose';
import { DIABETES_TYPES } from '@/lib/domain/settings';
import { useChangeSettings } from '@/lib/hooks/profile/settings';
import { useSettings } from '@/lib/hooks/core/contexts';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { LabelledSegments } from './LabelledSegments';

const BREAD_UNIT_GRAMS = [10, 11, 12, 13, 14, 15];

/** Type and units, each saved as it is chosen. */
export function Preferences(): ReactElement {
  const { t } = useTranslation();
  const { diabetesType, glucoseUnit, carbUnit, gramsPerBU } = useSettings();
  const change = useChangeSettings();
  return (
    <Card>
      <ChipGroup
        label={t('profile.diabetesType')}
        options={DIABETES_TYPES.map((value) => ({ value, label: t(`profile.diabetesTypes.${value}`) }))}
        value={diabetesType}
        onChange={(value) => change({ diabetesType: value })}
      />
      <ChipGroup
        label={t('profile.glucoseUnit')}
        options={GLUCOSE_UNITS.map((value) => ({ value, label: t(`common.glucoseUnit.${value}`) }))}
        value={glucoseUnit}
        onChange={(value) => change({ glucoseUnit: value })}
      />
      <ChipGroup
        label={t('profile.carbUnit')}
        options={CARB_UNITS.map((value) => ({ value, label: t(`profile.carbUnits.${value}`) }))}
        value={carbUnit}
        onChange={(value) => change({ carbUnit: value })}
      />
      {carbUnit === 'bu' && (
        <LabelledSegments
          label={t('profile.gramsPerBU')}
          options={BREAD_UNIT_GRAMS.map((value) => ({
            value,
            label: `${value} ${t('common.carbUnit.g')}`,
          }))}
          value={gramsPerBU}
          onChange={(value) => change({ gramsPerBU: value })}
        />
      )}
    </Card>
  );
}
