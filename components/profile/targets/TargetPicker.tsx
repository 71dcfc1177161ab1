import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { A1C_TARGETS, lacksA1c, targetsFor } from '@/lib/domain/targets';
import { useFormat, useSettings } from '@/lib/hooks/core/contexts';
import type { TargetChooser } from '@/lib/hooks/profile/targets';
import { Card } from '../../ui/Card';
import { Problem } from '../../ui/Problem';
import { Caption } from '../../ui/Text';
import { LabelledSegments } from '../LabelledSegments';
import { CustomTargets } from './CustomTargets';
import { GuidelineTargets } from './GuidelineTargets';
import { TargetSets } from './TargetSets';

interface Props extends TargetChooser {
  /** Shown under the A1c targets while the Russian set lacks one. */
  a1cProblem?: string;
}

/** The choice of a target set, and the chosen set's targets. */
export function TargetPicker({ choice, choose, a1cProblem }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { customTargets } = useSettings();
  const isBlocked = lacksA1c(choice);
  return (
    <>
      <TargetSets value={choice.targetSet} onChange={(targetSet) => choose({ targetSet })} />
      {choice.targetSet === 'ru' && (
        <Card>
          <LabelledSegments
            label={t('profile.targets.a1c')}
            options={A1C_TARGETS.map((value) => ({ value, label: `<${format.number(value, 1)}%` }))}
            value={choice.individualA1c}
            onChange={(individualA1c) => choose({ individualA1c })}
          />
          {isBlocked && a1cProblem && <Problem text={a1cProblem} />}
        </Card>
      )}
      {choice.targetSet === 'custom' ? (
        <CustomTargets targets={customTargets} />
      ) : (
        !isBlocked && <GuidelineTargets targets={targetsFor(choice, {})} />
      )}
      {!isBlocked && <Caption className="px-1">{t('profile.targets.scope')}</Caption>}
    </>
  );
}
