import { formatCount } from '@hearthline/contracts/format';
import { IMPORT_KIND_DEFINITIONS, type ImportKind } from '@hearthline/contracts/sync/kinds';
import type { ImportOptions, ImportPreview } from '@hearthline/contracts/sync/schemas';
import type { ReactNode } from 'react';
import { DateTimeInput } from '../../components/form/DateTimeField';
import { SwitchInput } from '../../components/form/SwitchField';
import { ContentCard } from '../../components/shared/ContentCard';
import { IMPORT_KIND_GUIDES } from './import-kind-guides';

interface ImportOptionsCardProps {
  kind: ImportKind;
  preview: ImportPreview;
  options: ImportOptions;
  onChange(changes: ImportOptions): void;
}

export function ImportOptionsCard({
  kind,
  preview: { absentCount, history },
  options,
  onChange,
}: ImportOptionsCardProps): ReactNode {
  const { removeAbsent = false, processedBefore } = options;
  const hasHistory = history !== undefined || processedBefore !== undefined;
  if (absentCount === 0 && !hasHistory) return null;

  return (
    <ContentCard title="Options">
      {absentCount > 0 && (
        <SwitchInput
          label={`${IMPORT_KIND_GUIDES[kind].removeAbsentVerb} ${formatCount(absentCount, IMPORT_KIND_DEFINITIONS[kind].recordName)}`}
          hint="Imported before, but not listed in this file."
          value={removeAbsent}
          onChange={(isOn) => onChange({ removeAbsent: isOn })}
        />
      )}
      {hasHistory && (
        <SwitchInput
          label="Treat history as processed"
          hint={`Keeps ${formatCount(history?.shiftCount ?? 0, 'older completed shift')} out of your queue.`}
          value={processedBefore !== undefined}
          onChange={(isOn) =>
            onChange({ processedBefore: isOn ? history?.processedBefore : undefined })
          }
        />
      )}
      {processedBefore ? (
        <DateTimeInput
          mode="date"
          label="Completed before"
          value={processedBefore}
          onChange={(date) => onChange({ processedBefore: date })}
        />
      ) : null}
    </ContentCard>
  );
}
