import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { A1C_TARGETS, lacksA1c, targetsFor } from '@/lib/domain/targets';
import { useFormat } from '@/lib/hooks/core/contexts';
import type { TargetChooser } from '@/lib/hooks/profile/targets';
import { useCustomTargets } from '@/lib/hooks/profile/targets';
import { Card } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';
import { LabelledSegments } from '../LabelledSegments';
import { CustomTargets } from './CustomTargets';
import { GuidelineTargets } from './GuidelineTargets';
import { TargetSets } from './TargetSets';

interface Props extends TargetChooser {
  /** Shown under the A1c targets while the Russian set lacks one. */
  a1cProblem?: string;
}

/** The four sets, over the figures of the chosen one. */
export function TargetPicker({ choice, choose, a1cProblem }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const custom = useCustomTargets();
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
        <Loaded query={custom}>{(targets) => <CustomTargets targets={targets} />}</Loaded>
      ) : (
        !isBlocked && <GuidelineTargets targets={targetsFor(choice, {})} />
      )}
      {!isBlocked && (
        <Text size="small" tone="muted" className="px-1">
          {t('profile.targets.scope')}
        </Text>
      )}
    </>
  );
}
