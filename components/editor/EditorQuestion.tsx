import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { doseWithParts } from '@/lib/domain/doses';
import { storedOf } from '@/lib/domain/editor/draft';
import { isOpen, type Question } from '@/lib/domain/editor/reducer';
import type { Slip } from '@/lib/domain/editor/slips';
import { dayAndTime, isolate } from '@/lib/domain/format';
import type { Medication } from '@/lib/domain/medication';
import { useToday } from '@/lib/hooks/core/now';
import { useDraftMoment } from '@/lib/hooks/editor/hints';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { dispatch, editorState, useDraft, useDraftWording, useEditor } from '@/lib/hooks/editor/store';
import { MedicationSheet } from '../profile/MedicationSheet';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const yes = (): void => dispatch({ type: 'answer', isYes: true });
const no = (): void => dispatch({ type: 'answer', isYes: false });

function SlipQuestion({ slips }: { slips: Slip[] }): ReactElement {
  const { t, format } = useDraftWording();

  function describe(slip: Slip): string {
    if ('mgdl' in slip) return t(`editor.slip.${slip.kind}`, { glucose: format.glucoseWithUnit(slip.mgdl) });
    const time = 'other' in slip ? format.time(slip.other) : '';
    return t(`editor.slip.${slip.kind}`, {
      name: isolate(slip.name),
      dose: doseWithParts(slip.parts, format),
      time,
    });
  }

  return (
    <Sheet title={t('editor.slip.title')} onClose={no}>
      <Text>{slips.map(describe).join('\n\n')}</Text>
      {/* "Save anyway" stays on the left, away from a second tap on Save. */}
      <View className="flex-row flex-wrap gap-1">
        <Button
          look="quiet"
          maxScale={1.3}
          label={t('editor.slip.confirm')}
          onPress={yes}
          className="w-[48%] border border-edge"
        />
        <Button label={t('editor.slip.back')} maxScale={1.3} onPress={no} className="grow" />
      </View>
    </Sheet>
  );
}

function DiscardQuestion({
  kind,
}: {
  kind: Exclude<Question['kind'], 'slips' | 'medication'>;
}): ReactElement {
  const { t, format } = useDraftWording();
  const moment = useDraftMoment();
  const openEditor = useOpenEditor();
  const what = useDraft((draft) => (storedOf(draft) ? 'changes' : 'entry'));
  const when = dayAndTime(format, moment, useToday());
  const isOldEntry = kind === 'old' && what === 'entry';

  function startNew(): void {
    yes();
    if (!isOpen(editorState())) openEditor();
  }

  return (
    <Sheet title={t(`editor.${kind === 'old' ? 'old' : 'discard'}.${what}`)} onClose={no}>
      {kind !== 'discard' && <Text>{t(`editor.why.${isOldEntry ? 'oldEntry' : kind}`, { when })}</Text>}
      {isOldEntry ? (
        <>
          <Button
            look="outline"
            label={t('editor.old.continue', { time: format.time(moment) })}
            onPress={no}
          />
          <Button look="outline" label={t('editor.old.new')} onPress={startNew} />
        </>
      ) : (
        <>
          <Button label={t('editor.discard.keep')} onPress={no} />
          <Button
            look="danger"
            label={t(kind === 'delete' ? 'common.delete' : 'editor.discard.confirm')}
            onPress={yes}
          />
        </>
      )}
    </Sheet>
  );
}

export function EditorQuestion(): ReactElement | null {
  const question = useEditor(({ step }) => (step.status === 'asking' ? step.question : null));
  // A name that was typed and not saved is there again the next time.
  const [name, setName] = useState('');

  function added({ id }: Medication): void {
    setName('');
    dispatch({ type: 'medicationAdded', id });
  }

  if (!question) return null;
  if (question.kind === 'slips') return <SlipQuestion slips={question.slips} />;
  if (question.kind !== 'medication') return <DiscardQuestion key={question.kind} kind={question.kind} />;
  return <MedicationSheet startName={name} onType={setName} onSaved={added} onClose={no} />;
}
