import type { SetupProgress } from '@hearthline/contracts/home/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { ActionButton } from '../../components/shared/ActionButton';
import { RowGroup } from '../../components/shared/ContentCard';
import { RecordRow } from '../../components/shared/RecordRow';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import { Column } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { IMPORT_KIND_GUIDES } from '../sync/import-kind-guides';

const STEPS = [
  { kind: 'employees', progressField: 'hasEmployees', title: 'Import employees' },
  { kind: 'clients', progressField: 'hasClients', title: 'Import clients' },
  { kind: 'shifts', progressField: 'hasShifts', title: 'Import the schedule' },
] as const;

/** Leads a new agency through its first imports. */
export function SetupCard({ progress }: { progress: SetupProgress }): ReactNode {
  const remainingSteps = STEPS.filter((step) => !progress[step.progressField]);
  const doneCount = STEPS.length - remainingSteps.length;
  return (
    <RowGroup>
      <Column gap="md" padding="lg">
        <SectionHeading
          title="Set up your agency"
          accessory={`${doneCount} of ${STEPS.length} done`}
        />
        <ProgressBar fraction={doneCount / STEPS.length} />
        <AppText color="secondary">
          Bring in three files from your scheduling system or your own spreadsheets, just as they
          are.
        </AppText>
        <ActionButton
          label={doneCount === 0 ? 'Get started' : 'Continue setup'}
          onPress={() => router.push(`/imports/${remainingSteps[0]?.kind}`)}
        />
      </Column>
      {STEPS.map(({ kind, progressField, title }) => {
        const isDone = progress[progressField];
        const { icon, summary } = IMPORT_KIND_GUIDES[kind];
        return (
          <RecordRow
            key={kind}
            leading={
              isDone ? (
                <TintedIcon name="check" hue={STATUS_HUES.done} />
              ) : (
                <TintedIcon name={icon} />
              )
            }
            title={title}
            subtitle={summary}
            tag={isDone ? { label: 'Done', hue: STATUS_HUES.done } : undefined}
            onPress={() => router.push(`/imports/${kind}`)}
          />
        );
      })}
    </RowGroup>
  );
}
