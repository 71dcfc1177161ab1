import type { ReactElement } from 'react';
import { View } from 'react-native';
import { glucoseRange } from '@/lib/domain/editor/draft';
import { CONTEXTS } from '@/lib/domain/entry';
import type { Wording } from '@/lib/domain/format';
import { useSuggestedContext } from '@/lib/hooks/editor/hints';
import { dispatch, useDraft } from '@/lib/hooks/editor/store';
import { useTextScale } from '@/lib/platform/textScale';
import { RangePill } from '../ui/RangePill';
import { Segments } from '../ui/Segments';
import { AmountRow } from './AmountRow';
import { FieldCard } from './FieldCard';
import { Ruler } from './Ruler';

const PILL_WIDTH = 84;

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

/** The slot is always there, so that the ruler never jumps under the finger. */
function RangeSlot(): ReactElement {
  const range = useDraft(glucoseRange);
  return (
    <View
      className="min-h-[28px] max-w-full shrink grow-[100] items-end justify-center"
      style={{ flexBasis: PILL_WIDTH * useTextScale() }}
    >
      {range && <RangePill range={range} compact />}
    </View>
  );
}

export function GlucoseCard({ t, format }: Wording): ReactElement {
  return (
    <FieldCard field="glucose">
      <AmountRow field="glucose" label={t('common.glucose')} unit={format.glucoseUnitName}>
        <RangeSlot />
      </AmountRow>
      <Ruler t={t} format={format} />
      <ContextChoice t={t} format={format} />
    </FieldCard>
  );
}
