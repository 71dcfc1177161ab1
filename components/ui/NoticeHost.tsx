import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import {
  dismissConfirmations,
  dismissNotice,
  expireNotice,
  type Notice,
  noticeDurationMs,
  takeNoticeAction,
  useNotices,
} from '@/lib/hooks/core/notices';
import { announce, isScreenReaderOn } from '@/lib/platform/screenReader';
import { useTextScale } from '@/lib/platform/textScale';
import { IconButton } from './Button';
import { Pressable } from './Pressable';
import { Text } from './Text';

const ABOVE_TAB_BAR = 80;
/** A longer action gets a line of its own. */
const SHORT_ACTION_LENGTH = 10;

/** What the screen in front asks for: room beneath or beside the notice, or to show the notice itself. */
interface Placement {
  clearance?: number;
  rightPercent?: number;
  hasSlot?: boolean;
}

const usePlacements = create<Placement[]>(() => []);

function addPlacement(placement: Placement): () => void {
  usePlacements.setState((all) => [...all, placement], true);
  return () => usePlacements.setState((all) => all.filter((other) => other !== placement), true);
}

/** Lifts the snackbar by this much while the calling screen is in front. */
export function useNoticeClearance(clearance: number): void {
  useFocusEffect(useCallback(() => addPlacement({ clearance }), [clearance]));
}

/** Keeps the snackbar off this much of the window's right side while the calling screen is in front. */
export function useNoticeMargin(rightPercent: number): void {
  useFocusEffect(useCallback(() => addPlacement({ rightPercent }), [rightPercent]));
}

const useShownNotice = (): Notice | undefined => useNotices(({ stack }) => stack.at(-1));

function useExpiry(notice: Notice | undefined): void {
  useEffect(() => {
    if (!notice) return;
    announce(notice.action ? `${notice.text}. ${notice.action.label}` : notice.text);
    if (notice.isLasting) return;
    const timer = setTimeout(() => expireNotice(notice), noticeDurationMs(notice));
    // With a screen reader, a notice with a button stays until it is dismissed.
    if (notice.action) void isScreenReaderOn().then((isOn) => isOn && clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [notice]);
}

function NoticeBar({ notice, className }: { notice: Notice; className: string }): ReactElement {
  const { t } = useTranslation();
  const scale = useTextScale();
  const { text, action } = notice;
  const isStacked = action && action.label.length * scale > SHORT_ACTION_LENGTH;
  const button = action && (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={() => takeNoticeAction(notice)}
      className="min-h-tap justify-center pr-1 active:opacity-60"
    >
      <Text bold tone="page" maxScale={1.5} className="underline">
        {action.label}
      </Text>
    </Pressable>
  );
  return (
    <View
      role="alert"
      className={`w-[94%] max-w-[520px] self-center rounded-md bg-ink pr-0.5 pl-3 ${className}`}
    >
      <View className="flex-row items-center">
        <Text tone="page" maxScale={1.5} className="min-w-0 flex-1 pr-1">
          {text}
        </Text>
        {!isStacked && button}
        <IconButton
          icon="close"
          tone="page"
          label={t('common.dismiss')}
          onPress={() => dismissNotice(notice)}
        />
      </View>
      {isStacked && button}
    </View>
  );
}

function FloatingNotice({ notice }: { notice: Notice }): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  const placements = usePlacements();
  if (placements.some(({ hasSlot }) => hasSlot)) return null;
  const most = (key: 'clearance' | 'rightPercent'): number =>
    Math.max(0, ...placements.map((placement) => placement[key] ?? 0));
  return (
    <View
      pointerEvents="box-none"
      className="absolute left-0"
      style={{ bottom: bottom + ABOVE_TAB_BAR + most('clearance'), right: `${most('rightPercent')}%` }}
    >
      <NoticeBar notice={notice} className="py-1 shadow-float" />
    </View>
  );
}

/** Times each notice, and floats it over the screen unless that screen has a NoticeSlot. */
export function NoticeHost(): ReactElement | undefined {
  const notice = useShownNotice();
  useExpiry(notice);
  return notice && <FloatingNotice notice={notice} />;
}

function openSlot(): () => void {
  dismissConfirmations();
  return addPlacement({ hasSlot: true });
}

/** Shows the notice as a row of the screen's own layout, for a form whose fields it must not cover. */
export function NoticeSlot(): ReactElement | undefined {
  const notice = useShownNotice();
  useFocusEffect(openSlot);
  return notice && <NoticeBar notice={notice} className="my-0.5" />;
}
