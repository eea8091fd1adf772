import type { PolicyDetail } from '@hearthline/contracts/compliance/policy-schemas';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Hairline, useCardStyle } from '../../../components/shared/ContentCard';
import { StateMessage } from '../../../components/shared/StateMessage';
import { StatusTag, type StatusTagProps } from '../../../components/shared/StatusTag';
import { useRefreshControl } from '../../../components/shared/use-refresh-control';
import { AppText } from '../../../design-system/AppText';
import { Column, Row } from '../../../design-system/layout';
import { spacing } from '../../../design-system/tokens';
import { PolicyBlock } from './PolicyBlock';
import { formatEditTime } from './version-labels';

interface PolicyReaderProps {
  document: Pick<PolicyDetail, 'title' | 'blocks' | 'editedByName' | 'editedAt'>;
  tag: StatusTagProps;
  notice?: ReactNode;
  onRefresh(): Promise<unknown>;
}

/** A policy's text as a virtualized page. */
export function PolicyReader({ document, tag, notice, onRefresh }: PolicyReaderProps): ReactNode {
  const cardStyle = useCardStyle();
  const insets = useSafeAreaInsets();
  return (
    <Column
      grow
      style={[
        cardStyle,
        { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
      ]}
    >
      <FlashList
        data={document.blocks}
        renderItem={({ item }) => <PolicyBlock block={item} />}
        refreshControl={useRefreshControl(onRefresh)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          padding: spacing.gutter,
          paddingBottom: insets.bottom + spacing.xl,
        }}
        ListHeaderComponent={
          <Column gap="md" style={{ paddingBottom: spacing.xs }}>
            {notice}
            <Row>
              <StatusTag {...tag} />
            </Row>
            <Column gap="xs">
              <AppText variant="title" role="heading" selectable>
                {document.title}
              </AppText>
              <AppText variant="label" color="secondary">
                {`${document.editedByName} · ${formatEditTime(document.editedAt)}`}
              </AppText>
            </Column>
            <Hairline />
          </Column>
        }
        ListEmptyComponent={
          <StateMessage
            icon="text-box-edit-outline"
            title="No text yet"
            hint="This version has only a title."
          />
        }
      />
    </Column>
  );
}
