import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { valueOf } from '@/lib/domain/editor/draft';
import { CONTEXTS, isOutside } from '@/lib/domain/entry';
import { VALID_MGDL } from '@/lib/domain/glucose';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useDraftFormat } from '@/lib/hooks/editor/draftFormat';
import { useHints, useSuggestedContext } from '@/lib/hooks/editor/hints';
import { editDraft, useDraft, useEditor } from '@/lib/hooks/editor/session';
import { useTextScale } from '@/lib/platform/textScale';
import { RangePill } from '../ui/RangePill';
import { Segments } from '../ui/Segments';
import { AmountRow } from './AmountRow';
import { FieldCard } from './FieldCard';
import { FieldProblem } from './FieldProblem';
import { Ruler } from './Ruler';

const PILL_WIDTH = 84;

interface ReadingProps {
  text: string;
  value: number | null;
  lastMgdl: number | null;
}

function Reading({ text, value, lastMgdl }: ReadingProps): ReactElement {
  const { t } = useTranslation();
  const format = useDraftFormat();
  const scale = useTextScale();
  const mgdl = isOutside(value, VALID_MGDL) ? null : value;
  const range = mgdl === null ? undefined : format.range(mgdl);
  return (
    <>
      <AmountRow field="glucose" label={t('common.glucose')} unit={format.glucoseUnitName} tone={range}>
        {/* The slot is always there, so that the ruler never jumps under the finger. */}
        <View
          className="min-h-[28px] max-w-full shrink grow-[100] items-end justify-center"
          style={{ flexBasis: PILL_WIDTH * scale }}
        >
          {range && <RangePill range={range} compact />}
        </View>
      </AmountRow>
      <FieldProblem place="glucose" />
      <Ruler text={text} mgdl={mgdl} lastMgdl={lastMgdl} />
    </>
  );
}

/** A typed digit is painted first, and its range and the ruler follow. Any other change is shown whole. */
function FollowingReading({ lastMgdl }: Pick<ReadingProps, 'lastMgdl'>): ReactElement {
  const latest = useDraft(useShallow((draft) => ({ ...draft.glucose, value: valueOf(draft, 'glucose') })));
  const earlier = useDeferredValue(latest);
  const isTyping = latest.text !== '' && latest.exact === null && earlier.exact === null;
  const { text, value } = isTyping ? earlier : latest;
  return <Reading text={text} value={value} lastMgdl={lastMgdl} />;
}

function ContextChoice(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const suggestion = useSuggestedContext();
  const picked = useDraft((draft) => draft.pickedContext);
  return (
    <Segments
      label={t('editor.context')}
      size="small"
      stacked
      options={CONTEXTS.map((value) => ({ value, label: format.contextName(value) }))}
      value={picked ?? suggestion}
      onChange={(pickedContext) => editDraft([], (draft) => ({ ...draft, pickedContext }))}
    />
  );
}

export function GlucoseCard(): ReactElement {
  // Asked for here, where a key renders nothing.
  const { lastMgdl } = useHints();
  return (
    <FieldCard isActive={useEditor(({ activeField }) => activeField === 'glucose')}>
      <FollowingReading lastMgdl={lastMgdl} />
      <ContextChoice />
    </FieldCard>
  );
}
