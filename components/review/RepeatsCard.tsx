import { type ReactElement } from 'react';
import { View } from 'react-native';
import { joinWords } from '@/lib/domain/diary/words';
import { type Repeat, repeatKey, type RepeatWords, repeatWords } from '@/lib/domain/review/repeats';
import { useWording } from '@/lib/hooks/core/contexts';
import { showRepeat } from '@/lib/hooks/review/navigation';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';

function Words({ text, subject, comparison }: RepeatWords): ReactElement {
  const [before, ...after] = text.split(subject);
  return (
    <View className="shrink grow">
      <Text>
        {before}
        <Text bold>{subject}</Text>
        {after.join(subject)}
      </Text>
      {comparison !== '' && <Caption>{comparison}</Caption>}
    </View>
  );
}

interface Props {
  repeats: Repeat[];
  /** Whether a line opens its lows. */
  hasLinks: boolean;
}

export function RepeatsCard({ repeats, hasLinks }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  return (
    <Card testID="repeats" title={t('review.repeats.title')}>
      <View className="-my-1">
        {repeats.map((repeat, index) => {
          const [key, words] = [repeatKey(repeat), repeatWords(wording, repeat)];
          return hasLinks ? (
            <Pressable
              key={key}
              role="button"
              aria-label={joinWords([words.text, words.comparison], '. ')}
              accessibilityHint={t('review.repeats.opens')}
              onPress={() => showRepeat(key)}
              className={`min-h-tap flex-row items-center gap-1 py-1 active:opacity-60 ${index > 0 ? 'border-t border-divider' : ''}`}
            >
              <Words {...words} />
              <Icon name="chevron-forward" tone="muted" size={16} />
            </Pressable>
          ) : (
            <Words key={key} {...words} />
          );
        })}
      </View>
      <Caption>{t('review.repeats.caution')}</Caption>
    </Card>
  );
}
