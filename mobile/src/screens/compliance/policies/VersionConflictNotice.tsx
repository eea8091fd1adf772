import { policyRoutes } from '@hearthline/contracts/compliance/policy-routes';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { NoticeBanner } from '../../../components/shared/NoticeBanner';
import { RowButton } from '../../../components/shared/RowButton';
import { Row } from '../../../design-system/layout';
import { useApiQuery } from '../../../hooks/api';

interface VersionConflictNoticeProps {
  policyId: string;
  onSaveAfter(version: number): void;
}

/** Follows a save that was refused because someone else had saved first. */
export function VersionConflictNotice({
  policyId,
  onSaveAfter,
}: VersionConflictNoticeProps): ReactNode {
  const { data: policy, refetch } = useApiQuery(policyRoutes.getPolicy, {
    params: { id: policyId },
  });
  useEffect(() => {
    void KeyboardController.dismiss();
    void refetch();
  }, [refetch]);
  if (!policy) return null;

  const version = policy.currentVersion;
  // The editor's screen does not scroll, and with large text this can be taller than it.
  return (
    <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0 }}>
      <NoticeBanner
        title="Not saved"
        message={`${policy.editedByName} saved version ${version} while you were editing. Read it, then save yours as the next version.`}
      />
      <Row gap="sm" wrap>
        <RowButton
          label="Read theirs"
          onPress={() => router.push(`/policies/${policyId}/versions/${version}`)}
        />
        <RowButton label="Save mine next" requiresConnection onPress={() => onSaveAfter(version)} />
      </Row>
    </ScrollView>
  );
}
