import { useTranslation } from 'react-i18next';
import { findSlips, keepDraft, saveEntries } from '../../actions/saveEntries';
import type { Draft, EditorField } from '../../domain/editor/draft';
import { resolveDraft } from '../../domain/editor/resolve';
import type { Slip } from '../../domain/editor/slips';
import type { EntryValues } from '../../domain/entry';
import { dayAndTime } from '../../domain/format';
import { type Day, dayOf } from '../../domain/time';
import { momentNow } from '../../domain/zone';
import { haptics } from '../../platform/haptics';
import { announce } from '../../platform/screenReader';
import { useDiary, useMedications } from '../core/contexts';
import { LATEST_READINGS } from '../diary/summary';
import { useReadAhead } from '../core/live';
import { showNotice } from '../core/notices';
import { ask } from '../core/questions';
import { closeEditor } from './closeEditor';
import { useDraftFormat } from './draftFormat';
import { useSuggestedContext } from './hints';
import { useEditor } from './session';

const FIELDS_TOP_DOWN: EditorField[] = ['glucose', 'carbs', 'insulin', 'secondInsulin', 'note'];

/** Any number of calls while one is under way make one entry. */
export function useSaveDraft(): () => void {
  const { t } = useTranslation();
  const diary = useDiary();
  const format = useDraftFormat();
  const medications = useMedications();
  const suggestion = useSuggestedContext();
  const readAhead = useReadAhead();

  function describe(slip: Slip): string {
    if ('mgdl' in slip) return t(`editor.slip.${slip.kind}`, { glucose: format.glucoseWithUnit(slip.mgdl) });
    const time = 'other' in slip ? format.time(slip.other) : '';
    return t(`editor.slip.${slip.kind}`, { name: slip.name, dose: format.dose(slip.units), time });
  }

  async function isMeant(draft: Draft, slips: Slip[]): Promise<boolean> {
    if (slips.length === 0) return true;
    // The question can stay open until the app is killed, and the last keys may not be stored yet.
    keepDraft(diary, { draft, changedAtMs: diary.clock.nowMs() }).catch(() => {});
    const answer = await ask({
      title: t('editor.slip.title'),
      message: slips.map(describe).join('\n\n'),
      choices: [
        { answer: 'save', label: t('editor.slip.confirm') },
        { answer: 'back', label: t('editor.slip.back'), look: 'primary' },
      ],
    });
    return answer === 'save';
  }

  async function store(draft: Draft, entries: EntryValues[], today: Day): Promise<void> {
    const { original, moment } = draft;
    const slips = await findSlips(diary, entries, original, medications);
    if (!(await isMeant(draft, slips))) return useEditor.setState({ status: 'open' });
    await saveEntries(diary, entries, original);
    haptics.saved();
    // The editor closes on the new reading, never on the one before it.
    await readAhead(LATEST_READINGS);
    closeEditor();
    // An entry filed under another time may land out of sight, so say where it went.
    if (moment === null || moment.atMs === original?.atMs) announce(t('editor.saved'));
    else showNotice({ text: t('editor.savedAt', { when: dayAndTime(format, moment, today) }) });
  }

  return () => {
    const { status, draft, activeField } = useEditor.getState();
    if (!draft || status === 'saving' || status === 'closed') return;
    const now = momentNow(diary.clock);
    const { entries, problems } = resolveDraft(draft, { now, suggestion, medications });
    if (Object.keys(problems).length > 0) {
      haptics.refused();
      const firstWrong = FIELDS_TOP_DOWN.find((field) => problems[field]);
      return useEditor.setState({ problems, failure: null, activeField: firstWrong ?? activeField });
    }
    useEditor.setState({ status: 'saving', failure: null });
    store(draft, entries, dayOf(now)).catch((error: unknown) => {
      haptics.refused();
      useEditor.setState({ status: 'open', failure: t('common.notSaved', { cause: format.failure(error) }) });
    });
  };
}
