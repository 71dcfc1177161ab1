import { router, useGlobalSearchParams, useNavigationContainerRef, usePathname } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { isOpen } from '@/lib/domain/editor/reducer';
import { useDraftKeeping } from '@/lib/hooks/editor/keepDraft';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { dispatch, editorState, useEditor } from '@/lib/hooks/editor/store';
import { useEditorWrites, useStoredEntryWatch } from '@/lib/hooks/editor/writes';
import { EditorQuestion } from './EditorQuestion';
import { useEditorLayout } from './layout';

/** The screens that are wrapped in BesideEditor. */
const WITH_COLUMN = ['/', '/entries', '/search'];

/** Chooses between the editor's column and its route, and keeps the router in step with that choice. */
function Placement(): null {
  const navigation = useNavigationContainerRef();
  const pathname = usePathname();
  const { over = '/' } = useGlobalSearchParams<{ over?: string }>();
  const { hasColumn } = useEditorLayout();
  const openEditor = useOpenEditor();
  const isOnRoute = pathname === '/entry';
  const lastPlace = useEditor((state) => state.place);
  // On other screens the place does not change, so a draft left in the column stays there.
  const place = WITH_COLUMN.includes(isOnRoute ? over : pathname)
    ? hasColumn
      ? 'column'
      : 'screen'
    : lastPlace;
  const needsRoute = useEditor(isOpen) && place === 'screen';
  useEffect(() => {
    if (place !== lastPlace) dispatch({ type: 'fold', place });
  }, [place, lastPlace]);

  /** Dispatches directly, because `router.back` queues its action and so renders the navigator twice more. */
  function leaveRoute(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }

  const wasOnRoute = useRef(false);
  const follow = useEffectEvent(() => {
    const hasRouterMoved = wasOnRoute.current !== isOnRoute;
    wasOnRoute.current = isOnRoute;
    // A link or a browser's Back moves the router first, and the editor follows if it can.
    if (hasRouterMoved && isOnRoute && !isOpen(editorState())) openEditor();
    if (hasRouterMoved && !isOnRoute && needsRoute) dispatch({ type: 'close' });
    const wantsRoute = isOpen(editorState()) && place === 'screen';
    // By name, because `router.push` would build a URL and match it against every route.
    const push = StackActions.push('entry', pathname === '/' ? {} : { over: pathname });
    // Both wait until the router has recorded its last move, or a browser's history would lose the screen beneath.
    if (wantsRoute && !isOnRoute) queueMicrotask(() => navigation.dispatch(push));
    if (!wantsRoute && isOnRoute) queueMicrotask(leaveRoute);
  });
  useEffect(() => follow(), [needsRoute, isOnRoute]);
  return null;
}

/** Mounted at the root, because a draft and its questions outlive the screen that shows them. */
export function EditorHost(): ReactElement {
  useDraftKeeping();
  useEditorWrites();
  useStoredEntryWatch();
  return (
    <>
      <Placement />
      <EditorQuestion />
    </>
  );
}
