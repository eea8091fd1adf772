import { getCredentialGroup } from '@hearthline/contracts/credentials/rules';
import type { Credential } from '@hearthline/contracts/credentials/schemas';
import { formatCount, formatEmployeeName } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { RecordRow } from '../../components/shared/RecordRow';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAgencyToday } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import { CREDENTIAL_ICON, formatExpiry, getCredentialTag } from './credential-labels';

interface CredentialRowProps {
  credential: Credential;
  /** For a list of several employees' credentials. */
  showsEmployee?: boolean;
}

function openCredential({ id, status, employeeId, type }: Credential): void {
  if (status === 'missing')
    router.push({ pathname: '/credentials/new', params: { employeeId, type } });
  else router.push(`/credentials/${id}`);
}

export const CredentialRow = memo(function CredentialRow({
  credential,
  showsEmployee,
}: CredentialRowProps): ReactNode {
  const today = useAgencyToday();
  const { type, employeeName, expiresOn, affectedShiftCount } = credential;
  const tag = getCredentialTag(credential);
  const needsAction = !credential.superseded && getCredentialGroup(credential) !== 'valid';
  const expiry = expiresOn ? formatExpiry(expiresOn, today) : 'Required, not on file';
  const shiftCountText = affectedShiftCount ? formatCount(affectedShiftCount, 'shift') : undefined;

  return (
    <RecordRow
      leading={
        showsEmployee ? (
          <InitialsAvatar name={employeeName} hue={tag.hue} />
        ) : (
          <TintedIcon name={CREDENTIAL_ICON} hue={tag.hue} />
        )
      }
      title={showsEmployee ? formatEmployeeName(employeeName, credential.employeeDiscipline) : type}
      subtitle={showsEmployee ? type : undefined}
      accessibilityDetail={shiftCountText ? `${expiry}, affects ${shiftCountText}` : expiry}
      tag={tag}
      edgeHue={needsAction ? tag.hue : undefined}
      onPress={() => openCredential(credential)}
    >
      <AppText variant="label" color="secondary">
        {expiry}
        {shiftCountText ? (
          <AppText variant="label" color={tag.hue}>{` · ${shiftCountText}`}</AppText>
        ) : null}
      </AppText>
    </RecordRow>
  );
});
