import { formatNumber } from '@hearthline/contracts/format';
import type { Home } from '@hearthline/contracts/home/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup, useCardStyle } from '../../components/shared/ContentCard';
import { RecordRow } from '../../components/shared/RecordRow';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import { Icon, type IconName } from '../../design-system/Icon';
import { Row, useIsNarrow } from '../../design-system/layout';
import type { Hue } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import { spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';

interface Tile {
  path: string;
  icon: IconName;
  hue: Hue;
  value: string;
  label: string;
  detail: string;
  /** Follows `detail`, in red. */
  warning?: string;
}

function describeCount(count: number | undefined, adjective: string): string | undefined {
  return count ? `${formatNumber(count)} ${adjective}` : undefined;
}

function listTiles(home: Home): Tile[] {
  const statTile: Tile = {
    path: '/messages',
    icon: 'alarm-light-outline',
    hue: STATUS_HUES.stat,
    value: formatNumber(home.unreadStatCount ?? 0),
    label: 'Unread STAT',
    detail: 'Messages',
  };
  const complianceTile: Tile = {
    path: '/compliance',
    icon: 'shield-check-outline',
    hue: 'indigo',
    value: `${home.complianceScore}%`,
    label: 'Compliance',
    detail: home.dueObligationCount === 0 ? 'no items due' : 'On time',
    warning: describeCount(home.overdueObligationCount, 'overdue'),
  };
  const credentialTile: Tile = {
    path: '/credentials',
    icon: 'card-account-details-outline',
    hue: STATUS_HUES.expiring,
    value: formatNumber(home.expiringCredentialCount ?? 0),
    label: 'Credentials',
    detail: 'Expiring soon',
    warning: describeCount(home.expiredCredentialCount, 'expired'),
  };
  return home.complianceScore === undefined
    ? [statTile, credentialTile]
    : [statTile, complianceTile, credentialTile];
}

function WarningText({ text }: { text: string | undefined }): ReactNode {
  return text ? (
    <AppText variant="caption" color="red">
      {text}
    </AppText>
  ) : null;
}

export function ModuleTiles({ home }: { home: Home }): ReactNode {
  const cardStyle = useCardStyle();
  const tiles = listTiles(home);
  if (useIsNarrow()) {
    return (
      <RowGroup>
        {tiles.map(({ path, icon, hue, value, label, detail, warning }) => (
          <RecordRow
            key={path}
            leading={<TintedIcon name={icon} hue={hue} />}
            title={label}
            subtitle={detail}
            value={value}
            valueVariant="title"
            accessibilityDetail={warning}
            onPress={() => router.navigate(path)}
          >
            <WarningText text={warning} />
          </RecordRow>
        ))}
      </RowGroup>
    );
  }

  return (
    <Row gap="md" align="stretch">
      {tiles.map(({ path, icon, hue, value, label, detail, warning }) => (
        <Touchable
          key={path}
          label={[label, detail, warning, value].filter(Boolean).join(', ')}
          onPress={() => router.navigate(path)}
          style={[cardStyle, { flex: 1, padding: spacing.md, paddingRight: spacing.xs }]}
        >
          <Row justify="space-between" style={{ paddingBottom: spacing.xs }}>
            <TintedIcon name={icon} hue={hue} size="sm" />
            <Icon name="chevron-right" color="outline" />
          </Row>
          <AppText variant="headline" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="label">{label}</AppText>
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
          <WarningText text={warning} />
        </Touchable>
      ))}
    </Row>
  );
}
