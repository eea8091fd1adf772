import { countDaysBetween } from '@hearthline/contracts/calendar';
import type { Obligation } from '@hearthline/contracts/compliance/obligation-schemas';
import {
  describeDaysLeft,
  describeObligationStatus,
  isPendingObligation,
} from '@hearthline/contracts/compliance/rules';
import { CATEGORY_LABELS, RECURRENCE_LABELS } from '@hearthline/contracts/compliance/vocabulary';
import { formatCount, formatDate } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ContentCard, RowGroup } from '../../../components/shared/ContentCard';
import { DetailRow } from '../../../components/shared/DetailRow';
import { NoticeBanner } from '../../../components/shared/NoticeBanner';
import { RecordRow } from '../../../components/shared/RecordRow';
import { StatusTag } from '../../../components/shared/StatusTag';
import { TintedIcon } from '../../../components/shared/TintedIcon';
import { useAgencyToday } from '../../../context/account';
import { AppText } from '../../../design-system/AppText';
import { Column, Row, SplitRow } from '../../../design-system/layout';
import { EvidenceCard } from './EvidenceCard';
import { getObligationAppearance } from './obligation-appearance';

function SummaryCard({ obligation }: { obligation: Obligation }): ReactNode {
  const today = useAgencyToday();
  const { icon, hue } = getObligationAppearance(obligation, today);
  return (
    <ContentCard>
      <SplitRow>
        <Row gap="md">
          <TintedIcon name={icon} hue={hue} />
          <AppText grow variant="label" color="secondary">
            {CATEGORY_LABELS[obligation.category]}
          </AppText>
        </Row>
        <StatusTag label={describeObligationStatus(obligation)} hue={hue} />
      </SplitRow>
      <Column gap="xs">
        <AppText variant="title" selectable>
          {obligation.title}
        </AppText>
        {isPendingObligation(obligation) && (
          <AppText variant="bodyStrong" color={hue}>
            {describeDaysLeft(countDaysBetween(today, obligation.dueDate))}
          </AppText>
        )}
        {obligation.completedOn && (
          <AppText color="secondary">{`Completed ${formatDate(obligation.completedOn)} · ${obligation.completedByName}`}</AppText>
        )}
      </Column>
    </ContentCard>
  );
}

function describeReminders(reminderDays: number[]): string {
  if (reminderDays.length > 1) return `${reminderDays.join(', ')} days before`;
  const [dayCount] = reminderDays;
  if (dayCount === undefined) return 'None';
  return dayCount === 0 ? 'On the due date' : `${formatCount(dayCount, 'day')} before`;
}

export function ObligationDetails({ obligation }: { obligation: Obligation }): ReactNode {
  const { missedDueDate, nextDueDate, requirementCode, requirementTitle } = obligation;
  return (
    <>
      <SummaryCard obligation={obligation} />
      {obligation.voidReason && (
        <NoticeBanner
          hue="slate"
          icon="cancel"
          title="Voided, and left out of the score"
          message={obligation.voidReason}
        />
      )}
      {missedDueDate && obligation.status !== 'void' && (
        <NoticeBanner
          hue="amber"
          icon="calendar-arrow-right"
          message={`First due ${formatDate(missedDueDate)}. The score still goes by that date.`}
        />
      )}
      {nextDueDate && (
        <RowGroup>
          <RecordRow
            leading={<TintedIcon name="repeat" />}
            title="Next occurrence"
            subtitle={`Due ${formatDate(nextDueDate)}`}
            onPress={() => router.push(`/obligations/${obligation.nextId}`)}
          />
        </RowGroup>
      )}
      {obligation.completedOn && <EvidenceCard obligation={obligation} />}
      <RowGroup>
        <DetailRow label="Due date" value={formatDate(obligation.dueDate)} />
        <DetailRow label="Repeats" value={RECURRENCE_LABELS[obligation.recurrence]} />
        <DetailRow label="Owner" value={obligation.ownerName} />
        <DetailRow label="Reminders" value={describeReminders(obligation.reminderDays)} />
      </RowGroup>
      {requirementCode && requirementTitle && (
        <RowGroup>
          <RecordRow
            leading={<TintedIcon name="scale-balance" />}
            title={requirementCode}
            subtitle={requirementTitle}
            onPress={() => router.push(`/requirements/${obligation.requirementId}`)}
          />
        </RowGroup>
      )}
    </>
  );
}
