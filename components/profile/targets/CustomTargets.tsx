import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Context, CONTEXTS } from '@/lib/domain/entry';
import type { Targets } from '@/lib/domain/targets';
import { useFormat } from '@/lib/hooks/core/contexts';
import { LinkRow } from '../../ui/Rows';
import { RowCard } from '../RowCard';
import { CustomTargetSheet } from './CustomTargetSheet';

export function CustomTargets({ targets }: { targets: Targets }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState<Context | null>(null);
  return (
    <>
      <RowCard testID="targets">
        {CONTEXTS.map((context) => (
          <LinkRow
            key={context}
            label={format.contextName(context)}
            caption={
              targets[context]
                ? `${format.target(targets[context])} ${format.glucoseUnitName}`
                : t('profile.targets.notSet')
            }
            onPress={() => setEditing(context)}
          />
        ))}
      </RowCard>
      {editing && (
        <CustomTargetSheet context={editing} stored={targets[editing]} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
