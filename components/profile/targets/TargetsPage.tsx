import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/lib/hooks/core/contexts';
import { useTargetChooser } from '@/lib/hooks/profile/targets';
import { SourcesButton } from '../SourcesButton';
import { TargetPicker } from './TargetPicker';

export function TargetsPage(): ReactElement {
  const { t } = useTranslation();
  const chooser = useTargetChooser();
  const saved = t(`profile.targets.sets.${useSettings().targetSet}`);
  return (
    <>
      <TargetPicker {...chooser} a1cProblem={t('profile.targets.a1cMissing', { saved })} />
      <SourcesButton />
    </>
  );
}
