import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VALID_GRAMS } from '@/lib/domain/carbs';
import type { DraftProblem, ProblemPlace } from '@/lib/domain/editor/resolve';
import { VALID_UNITS } from '@/lib/domain/entry';
import { VALID_MGDL } from '@/lib/domain/glucose';
import { NOTE_MAX } from '@/lib/domain/note';
import { useDraftFormat } from '@/lib/hooks/editor/draftFormat';
import { useEditor } from '@/lib/hooks/editor/session';
import { Problem } from '../ui/Problem';

function ProblemText({ problem }: { problem: DraftProblem }): ReactElement {
  const { t } = useTranslation();
  const format = useDraftFormat();
  // In bread units the limit is rounded down, so that the number in the message is itself accepted.
  const mostCarbs = format.carbUnit === 'g' ? VALID_GRAMS.max : VALID_GRAMS.max - format.gramsPerBU / 20;
  const limits = {
    lowest: format.glucose(VALID_MGDL.min),
    highest: format.glucose(VALID_MGDL.max),
    glucoseUnit: format.glucoseUnitName,
    mostCarbs: format.carbsWithUnit(mostCarbs),
    step: format.number(VALID_UNITS.min),
    mostInsulin: format.dose(VALID_UNITS.max),
    mostCharacters: NOTE_MAX,
  };
  return <Problem text={t(`editor.problem.${problem}`, limits)} />;
}

export function FieldProblem({ place }: { place: ProblemPlace }): ReactElement | null {
  const problem = useEditor(({ problems }) => problems[place]);
  return problem ? <ProblemText problem={problem} /> : null;
}
