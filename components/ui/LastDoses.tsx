import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useLastDoses } from '@/lib/hooks/diary/lastDoses';
import { useNow } from '@/lib/hooks/core/now';
import { Problem } from './Problem';
import { Text } from './Text';

/** Answers "Did I already take it?" with the last rapid and basal dose and their age. */
export function LastDoses(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { data: doses = [], isError } = useLastDoses();
  // Silence would read as "nothing taken".
  if (isError) return <Problem text={t('common.lastLogged', { dose: t('common.notLoaded') })} />;
  if (doses.length === 0) return null;

  const lines = doses.map(({ name, units, atMs }) =>
    t('common.lastDose', { name, dose: format.dose(units), age: format.age(atMs, now.atMs) }),
  );
  return (
    <Text size="small" tone="muted" testID="last-doses">
      {t('common.lastLogged', { dose: lines.join('\n') })}
    </Text>
  );
}
