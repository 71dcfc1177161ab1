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
import { useTextScale } from '@/lib/platform/textScale';
import { IconButton } from './Button';
import { Pressable } from './Pressable';
import { Text } from './Text';

const NOTICE_MS = 5000;
const ABOVE_TAB_BAR = 80;
/** A longer action gets a line of its own. */
const SHORT_ACTION_LENGTH = 10;

/** Lifts the snackbar by this much while the calling screen is in front. */
export function useNoticeClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      const footer = { height };
      useNotices.setState(({ footers }) => ({ footers: [...footers, footer] }));
      return () =>
        useNotices.setState(({ footers }) => ({ footers: footers.filter((other) => other !== footer) }));
    }, [height]),
  );
}

function useExpiry(notice: Notice | undefined): void {
  useEffect(() => {
    if (!notice) return;
    announce(notice.action ? `${notice.text}. ${notice.action.label}` : notice.text);
    if (notice.isLasting) return;
    const lengths = notice.isLong ? 4 : notice.isFailure ? 2 : 1;
    const timer = setTimeout(() => expireNotice(notice), lengths * NOTICE_MS);
    // Finding a button by ear takes longer than any timer allows.
    if (notice.action) void isScreenReaderOn().then((isOn) => isOn && clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [notice]);
}

export function NoticeHost(): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const notice = useNotices(({ stack }) => stack.at(-1));
  const clearance = useNotices(({ footers }) => Math.max(0, ...footers.map(({ height }) => height)));
  const scale = useTextScale();
  useExpiry(notice);
  if (!notice) return null;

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
      className="absolute w-[94%] max-w-[520px] self-center rounded-md bg-ink py-1 pr-0.5 pl-3 shadow-float"
      style={{ bottom: bottom + ABOVE_TAB_BAR + clearance }}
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
