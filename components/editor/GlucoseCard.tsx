import type { ReactElement } from 'react';
import { View } from 'react-native';
import { validGlucose } from '@/lib/domain/editor/draft';
import { CONTEXTS } from '@/lib/domain/entry';
import type { Wording } from '@/lib/domain/format';
import { useSuggestedContext } from '@/lib/hooks/editor/hints';
import { dispatch, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { useTextScale } from '@/lib/platform/textScale';
import { RangePill } from '../ui/RangePill';
import { Segments } from '../ui/Segments';
import { Caption } from '../ui/Text';
import { AmountRow } from './AmountRow';
import { FieldCard } from './FieldCard';
import { Ruler } from './Ruler';

const VERDICT = { width: 100, height: 44 };

function ContextChoice({ t, format }: Wording): ReactElement {
  const suggestion = useSuggestedContext();
  return (
    <Segments
      label={t('editor.context')}
      size="small"
      stacked
      options={CONTEXTS.map((value) => ({ value, label: format.contextName(value) }))}
      value={useDraft((draft) => draft.pickedContext) ?? suggestion}
      onChange={(pickedContext) => dispatch({ type: 'edit', changes: { pickedContext } })}
    />
  );
}

/** The reading's range and its context's target. The slot is always there, so that the ruler never jumps. */
function Verdict({ t, format }: Wording): ReactElement {
  const mgdl = useDraft(validGlucose);
  const context = useEditor(({ draft, suggestion }) =>
    mgdl === null ? null : (draft.pickedContext ?? suggestion),
  );
  const target = context && format.targets[context];
  const scale = useTextScale();
  return (
    <View
      className="-mt-0.5 mb-1 max-w-full shrink grow-[100] items-end justify-center"
      style={{ flexBasis: VERDICT.width * scale, minHeight: VERDICT.height * scale }}
    >
      {mgdl !== null && (
        <View
          accessible
          role="group"
          aria-label={[format.spokenStatus(mgdl, context), format.yourTarget(context)]
            .filter(Boolean)
            .join('. ')}
          testID="verdict"
          className="items-end"
        >
          <RangePill range={format.range(mgdl)} status={format.status(mgdl, context)} compact />
          {target && (
            <Caption figures className="text-right">
              {t('editor.target', { target: format.target(target) })}
            </Caption>
          )}
        </View>
      )}
    </View>
  );
}

export function GlucoseCard({ t, format }: Wording): ReactElement {
  return (
    <FieldCard field="glucose">
      <AmountRow field="glucose" label={t('common.glucose')} unit={format.glucoseUnitName}>
        <Verdict t={t} format={format} />
      </AmountRow>
      <Ruler t={t} format={format} />
      <ContextChoice t={t} format={format} />
    </FieldCard>
  );
}
