import type { ReactElement } from 'react';
import { View } from 'react-native';
import { valueOf } from '@/lib/domain/editor/draft';
import { CONTEXTS, isOutside } from '@/lib/domain/entry';
import type { Wording } from '@/lib/domain/format';
import { VALID_MGDL } from '@/lib/domain/glucose';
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

export function GlucoseCard({ t, format }: Wording): ReactElement {
  const scale = useTextScale();
  const mgdl = useDraft((draft) => {
    const value = valueOf(draft, 'glucose');
    return isOutside(value, VALID_MGDL) ? null : value;
  });
  const range = mgdl === null ? undefined : format.range(mgdl);
  return (
    <FieldCard field="glucose">
      <AmountRow field="glucose" label={t('common.glucose')} unit={format.glucoseUnitName} tone={range}>
        {/* The slot is always there, so that the ruler never jumps under the finger. */}
        <View
          className="min-h-[28px] max-w-full shrink grow-[100] items-end justify-center"
          style={{ flexBasis: PILL_WIDTH * scale }}
        >
          {range && <RangePill range={range} compact />}
        </View>
      </AmountRow>
      <Ruler mgdl={mgdl} t={t} format={format} />
      <ContextChoice t={t} format={format} />
    </FieldCard>
  );
}
