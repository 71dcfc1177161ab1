import { router } from 'expo-router';

/** What the screen in front offers the editor: a column now, a column once unfolded, or neither. */
export type EditorRoom = 'column' | 'folded' | 'none';

let roomInFront: EditorRoom = 'none';

/** Returns how to withdraw the offer. */
export function offerRoom(room: EditorRoom): () => void {
  roomInFront = room;
  return () => (roomInFront = 'none');
}

let roomBeneath: EditorRoom = 'none';
let isCovering = false;

/** Brings the editor into view: in its column if there is one, or else over the screen. */
export function showEditor(): void {
  if (roomInFront === 'column' || isCovering) return;
  roomBeneath = roomInFront;
  router.navigate('/entry');
}

/** For the editor's own screen, while it is in front. Returns how to end it. */
export function coverScreen(): () => void {
  isCovering = true;
  return () => (isCovering = false);
}

export function hasColumnWhenUnfolded(): boolean {
  return roomBeneath === 'folded';
}
