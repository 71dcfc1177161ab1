import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isTooLong, MAX_CHARACTERS, type ReportOptions, type TextOption } from '@/lib/domain/report/options';
import { useWording } from '@/lib/hooks/core/contexts';
import { setOptionsDraft, useSaveReportOptions } from '@/lib/hooks/report';
import { Button } from '../ui/Button';
import { LabelledInput } from '../ui/Input';
import { Problem } from '../ui/Problem';
import { ToggleRow } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { Caption } from '../ui/Text';

type Props = { options: ReportOptions; isChanged: boolean };

/** Closing the sheet saves too, so that nothing typed is lost. */
export function ReportOptionsSheet({ options, isChanged }: Props): ReactElement {
  const { t, format } = useWording();
  const saving = useSaveReportOptions();
  const close = (): void => setOptionsDraft(null);

  const fieldProps = (field: TextOption): Parameters<typeof LabelledInput>[0] => ({
    label: t(`report.options.${field}`),
    value: options[field],
    onChangeText: (text) => setOptionsDraft({ ...options, [field]: text }),
    problem: isTooLong(options, field) ? t('report.options.tooLong', { max: MAX_CHARACTERS[field] }) : null,
  });

  function save(): void {
    if (!isChanged) return close();
    if (saving.isPending || isTooLong(options, 'name') || isTooLong(options, 'questions')) return;
    saving.mutate(options, { onSuccess: close });
  }

  return (
    // Once a failed save has been shown, Close must be a way out.
    <Sheet title={t('report.options.title')} onClose={saving.isError ? close : save}>
      <LabelledInput
        {...fieldProps('name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <LabelledInput
        {...fieldProps('questions')}
        multiline
        textAlignVertical="top"
        style={{ minHeight: 110, paddingVertical: 12 }}
      />
      <Caption>{t('report.options.help')}</Caption>
      <View className="-mx-3">
        <ToggleRow
          label={t('report.options.summaryOnly')}
          caption={t('report.options.summaryOnlyHelp')}
          isOn={options.isSummaryOnly}
          onChange={(isSummaryOnly) => setOptionsDraft({ ...options, isSummaryOnly })}
        />
      </View>
      {saving.isError && <Problem text={t('common.notSaved', { cause: format.failure(saving.error) })} />}
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
