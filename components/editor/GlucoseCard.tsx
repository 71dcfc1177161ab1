import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { valueOf } from '@/lib/domain/editor/draft';
import { type Context, CONTEXTS, isOutside } from '@/lib/domain/entry';
import { VALID_MGDL } from '@/lib/domain/glucose';
import { dispatch, useDraft, useDraftFormat } from '@/lib/hooks/editor/store';
import { useTextScale } from '@/lib/platform/textScale';
import { RangePill } from '../ui/RangePill';
import { Segments } from '../ui/Segments';
import { AmountRow } from './AmountRow';
import { FieldCard } from './FieldCard';
import { Ruler } from './Ruler';

const PILL_WIDTH = 84;

export function GlucoseCard({
  lastMgdl,
  suggestion,
}: {
  lastMgdl: number | null;
  suggestion: Context | null;
}): ReactElement {
  const { t } = useTranslation();
  const format = useDraftFormat();
  const scale = useTextScale();
  const picked = useDraft((draft) => draft.pickedContext);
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
      <Ruler mgdl={mgdl} lastMgdl={lastMgdl} format={format} />
      <Segments
        label={t('editor.context')}
        size="small"
        stacked
        options={CONTEXTS.map((value) => ({ value, label: format.contextName(value) }))}
        value={picked ?? suggestion}
        onChange={(pickedContext) => dispatch({ type: 'edit', changes: { pickedContext } })}
      />
    </FieldCard>
  );
}
