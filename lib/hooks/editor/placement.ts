import { router } from 'expo-router';
import { askToCloseEditor } from './closeEditor';
import { enterEditorScreen, isEditorScreenInFront, isEditorScreenMounted } from './passage';
import { useEditor } from './session';

/** What the screen in front offers the editor: a column now, a column once unfolded, or neither. */
type Room = 'column' | 'folded' | 'none';

/** The screen in front is painted and at rest by then. */
const PREPARE_AFTER_MS = 250;

let roomInFront: Room = 'none';
let roomBeneath: Room = 'none';
/** A browser's Back takes the screen away with no chance to refuse. */
let wasLeftOpen = false;

/** Brings the editor into view: in its column if there is one, or else over the screen. */
export function showEditor(): void {
  if (roomInFront === 'column' || isEditorScreenInFront()) return;
  roomBeneath = roomInFront;
  enterEditorScreen();
}

function showOpenDraft(): void {
  if (useEditor.getState().status === 'open') showEditor();
}

/**
 * For a screen that leads to the editor, while it is in front. An open draft comes into view. Otherwise the
 * editor's screen is built out of sight, so that a tap has only to show it. Returns how to withdraw.
 */
export function offerRoom(room: Room): () => void {
  roomInFront = room;
  if (wasLeftOpen && room === 'folded') void askToCloseEditor().then(showOpenDraft);
  else showOpenDraft();
  wasLeftOpen = false;
  const timer = setTimeout(() => {
    if (room === 'folded' && !isEditorScreenMounted() && useEditor.getState().status !== 'open')
      router.prefetch('/entry');
  }, PREPARE_AFTER_MS);
  return () => {
    clearTimeout(timer);
    roomInFront = 'none';
  };
}

/** An effect for the editor's own screen, while it is in front. */
export function holdDraftInFront(): () => void {
  wasLeftOpen = false;
  // A link can reach the screen with nothing in hand.
  if (useEditor.getState().status === 'resting') useEditor.setState({ status: 'open' });
  return () => {
    wasLeftOpen = useEditor.getState().status === 'open';
  };
}

export function hasColumnWhenUnfolded(): boolean {
  return roomBeneath === 'folded';
}
