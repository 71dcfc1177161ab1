import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useRef,
} from 'react';
import { ScrollView, View } from 'react-native';
import { VALID_GRAMS } from '@/lib/domain/carbs';
import type { EditorField } from '@/lib/domain/editor/draft';
import type { DraftProblem, ProblemPlace } from '@/lib/domain/editor/resolve';
import { textIn } from '@/lib/domain/editor/typing';
import { VALID_UNITS } from '@/lib/domain/entry';
import { VALID_MGDL } from '@/lib/domain/glucose';
import { NOTE_MAX } from '@/lib/domain/note';
import { onEditorChange, useDraftWording, useEditor } from '@/lib/hooks/editor/store';
import { Problem } from '../ui/Problem';

const ScrollerContext = createContext<{ activeCard: RefObject<View | null>; reveal(): void } | null>(null);

/** Keeps the active card in view, so that no key changes a number that cannot be seen. */
export function CardScroller({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const cards = useRef<View>(null);
  const activeCard = useRef<View>(null);
  const size = useRef({ top: 0, height: Infinity, contentHeight: 0 });

  /** Scrolls just enough to show the card, or its top where it is too tall. */
  function reveal(measured?: Partial<typeof size.current>): void {
    const { top, height, contentHeight } = Object.assign(size.current, measured);
    if (!cards.current || contentHeight <= height) return;
    activeCard.current?.measureLayout(cards.current, (_x, cardTop, _width, cardHeight) => {
      const y = Math.min(cardTop, Math.max(top, cardTop + cardHeight - height));
      if (y !== top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  useEffect(() =>
    onEditorChange(({ activeField: field, draft, problems }, before) => {
      const isTypedInto = textIn(draft, field) !== textIn(before.draft, field);
      if (field === before.activeField && (isTypedInto || problems !== before.problems)) reveal();
    }),
  );

  return (
    <ScrollView
      ref={scroller}
      className="flex-1"
      keyboardShouldPersistTaps="always"
      // Unthrottled: with a stale offset, a card would seem to be in view when it is not.
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => (size.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => reveal({ height: nativeEvent.layout.height })}
      onContentSizeChange={(_width, contentHeight) => reveal({ contentHeight })}
    >
      <View ref={cards} collapsable={false} className="gap-1 px-2 pb-1">
        <ScrollerContext value={{ activeCard, reveal }}>{children}</ScrollerContext>
      </View>
    </ScrollView>
  );
}

export function FieldCard({ field, children }: { field: EditorField; children: ReactNode }): ReactElement {
  const { activeCard, reveal } = use(ScrollerContext)!;
  const isActive = useEditor(({ activeField }) => activeField === field);
  useEffect(() => {
    if (isActive) reveal();
  }, [isActive, reveal]);
  return (
    <View
      ref={isActive ? activeCard : undefined}
      className={`gap-0.5 rounded-lg border-2 bg-card px-2 py-1 shadow-card ${isActive ? 'border-accent' : 'border-card'}`}
    >
      {children}
    </View>
  );
}

function ProblemText({ problem }: { problem: DraftProblem }): ReactElement {
  const { t, format } = useDraftWording();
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
