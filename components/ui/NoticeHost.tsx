import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  dismissNotice,
  expireNotice,
  type Notice,
  takeNoticeAction,
  useNotices,
} from '@/lib/hooks/core/notices';
import { announce, isScreenReaderOn } from '@/lib/platform/screenReader';
import { IconButton } from './Button';
import { Pressable } from './Pressable';
import { Text } from './Text';

const NOTICE_MS = 5000;
const ABOVE_TAB_BAR = 80;

/** Lifts the snackbar by this much while the calling screen is in front. */
export function useNoticeClearance(clearance: number): void {
  useFocusEffect(
    useCallback(() => {
      useNotices.setState({ clearance });
      return () => useNotices.setState({ clearance: 0 });
    }, [clearance]),
  );
}

function useExpiry(notice: Notice | undefined): void {
  useEffect(() => {
    if (!notice) return;
    announce(notice.action ? `${notice.text}. ${notice.action.label}` : notice.text);
    if (notice.isLasting) return;
    const timer = setTimeout(() => expireNotice(notice), notice.isFailure ? 2 * NOTICE_MS : NOTICE_MS);
    // Finding a button by ear takes longer than any timer allows.
    if (notice.action) void isScreenReaderOn().then((isOn) => isOn && clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [notice]);
}

export function NoticeHost(): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const notice = useNotices(({ stack }) => stack.at(-1));
  const clearance = useNotices((notices) => notices.clearance);
  useExpiry(notice);
  if (!notice) return null;

  return (
    <View
      role="alert"
      className="absolute w-[94%] max-w-[520px] flex-row items-center self-center rounded-md bg-ink py-1 pr-0.5 pl-3 shadow-float"
      style={{ bottom: bottom + ABOVE_TAB_BAR + clearance }}
    >
      <Text tone="page" maxScale={1.5} className="flex-1">
        {notice.text}
      </Text>
      {notice.action && (
        <Pressable
          role="button"
          aria-label={notice.action.label}
          onPress={() => takeNoticeAction(notice)}
          className="min-h-tap justify-center px-1 active:opacity-60"
        >
          <Text bold tone="page" maxScale={1.5} className="underline">
            {notice.action.label}
          </Text>
        </Pressable>
      )}
      <IconButton
        icon="close"
        tone="page"
        label={t('common.dismiss')}
        onPress={() => dismissNotice(notice)}
      />
    </View>
  );
}
