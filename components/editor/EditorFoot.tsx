import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSaveDraft } from '@/lib/hooks/editor/saveDraft';
import { useEditor } from '@/lib/hooks/editor/session';
import { Button } from '../ui/Button';
import { useNoticeClearance } from '../ui/NoticeHost';
import { Problem } from '../ui/Problem';
import { FieldProblem } from './FieldProblem';
import { Keypad } from './Keypad';
import { keypadShape } from './keypadShape';

/** The keypad, or Save alone while the system's keyboard is up for the note. */
export function EditorFoot({ isAboveTabs }: { isAboveTabs: boolean }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveDraft();
  const failure = useEditor((session) => session.failure);
  const isWriting = useEditor(({ activeField }) => activeField === 'note');
  const { top, bottom } = useSafeAreaInsets();
  const shape = keypadShape(useWindowDimensions().height - top - bottom);
  useNoticeClearance(isAboveTabs ? shape.height : shape.height - 54);

  return (
    <View
      className="gap-1 border-t border-divider bg-card px-2 pt-1.5"
      style={{ paddingBottom: isAboveTabs ? 9 : Math.max(bottom, 9) }}
    >
      <FieldProblem place="entry" />
      {failure !== null && <Problem text={failure} />}
      {isWriting ? (
        <Button label={t('common.save')} maxScale={1.3} onPress={save} />
      ) : (
        <Keypad {...shape} onSave={save} />
      )}
    </View>
  );
}
