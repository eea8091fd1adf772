import { countDaysBetween } from '@hearthline/contracts/calendar';
import type { CredentialDetail } from '@hearthline/contracts/credentials/schemas';
import type { ReactNode } from 'react';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { ContentCard } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { StatusTag } from '../../components/shared/StatusTag';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAgencyToday } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { CREDENTIAL_ICON, formatExpiry, getCredentialTag } from './credential-labels';

function ReviewNotice({ credential }: { credential: CredentialDetail }): ReactNode {
  const { approval, rejectionReason, history } = credential;
  if (rejectionReason) return <NoticeBanner title="Not approved" message={rejectionReason} />;
  if (approval !== 'pending' && !history.some((other) => other.approval === 'pending')) return null;
  return (
    <NoticeBanner
      hue={STATUS_HUES.pending}
      icon="clock-outline"
      message={
        approval === 'pending'
          ? 'This doesn’t count until an administrator approves it.'
          : 'A renewal is waiting for approval.'
      }
    />
  );
}

export function CredentialSummaryCard({ credential }: { credential: CredentialDetail }): ReactNode {
  const today = useAgencyToday();
  const { type, issuedOn, expiresOn } = credential;
  const tag = getCredentialTag(credential);
  return (
    <ContentCard>
      <Row gap="sm" justify="space-between">
        <TintedIcon name={CREDENTIAL_ICON} hue={tag.hue} size="lg" />
        <StatusTag {...tag} />
      </Row>
      <Column gap="xxs">
        <AppText variant="title">{type}</AppText>
        <AppText
          variant="bodyStrong"
          color={credential.approval === 'approved' ? tag.hue : 'secondary'}
        >
          {formatExpiry(expiresOn, today)}
        </AppText>
      </Column>
      {issuedOn && credential.approval === 'approved' ? (
        <ProgressBar
          color={tag.hue}
          fraction={countDaysBetween(issuedOn, today) / (countDaysBetween(issuedOn, expiresOn) + 1)}
        />
      ) : null}
      <ReviewNotice credential={credential} />
    </ContentCard>
  );
}
