import { formatNumber } from '@hearthline/contracts/format';
import type { Home } from '@hearthline/contracts/home/schemas';
import { hasPermission, ROLE_LABELS } from '@hearthline/contracts/permissions';
import { router } from 'expo-router';
import { useDrawerStatus } from 'expo-router/drawer';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import type { IconName } from '../../design-system/Icon';
import { Column, Row, SplitRow } from '../../design-system/layout';
import { usePalette, type Hue } from '../../design-system/palette';
import { COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { useHome } from '../../hooks/home';
import { useSignOut } from '../../hooks/sign-out';
import { Hairline } from '../shared/ContentCard';
import { InitialsAvatar } from '../shared/InitialsAvatar';
import { StatusTag, type StatusTagProps } from '../shared/StatusTag';
import { TintedIcon } from '../shared/TintedIcon';
import { DRAWER_SECTIONS, type DrawerItem } from './drawer-items';

function getBadgeTag({ badges }: DrawerItem, home: Home | undefined): StatusTagProps | undefined {
  const badge = badges?.find(({ countField }) => home?.[countField]);
  return (
    badge && {
      hue: badge.hue,
      label: `${formatNumber(home?.[badge.countField] ?? 0)} ${badge.label}`,
    }
  );
}

interface MenuRowProps {
  label: string;
  icon: IconName;
  hue?: Hue;
  tag?: StatusTagProps;
  isActive?: boolean;
  onPress(): void;
}

function MenuRow({ label, icon, hue, tag, isActive, onPress }: MenuRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      role="menuitem"
      aria-selected={isActive}
      label={tag ? `${label}, ${tag.label}` : label}
      onPress={onPress}
      style={[styles.row, isActive && { backgroundColor: palette.hues.indigo.tint }]}
    >
      <TintedIcon name={icon} hue={hue} size="sm" isFilled={isActive} />
      <SplitRow grow>
        <AppText variant={isActive ? 'bodyStrong' : 'body'} color={isActive ? 'indigo' : 'text'}>
          {label}
        </AppText>
        {tag && <StatusTag {...tag} />}
      </SplitRow>
    </Touchable>
  );
}

interface DrawerMenuProps {
  activeRouteName: string | undefined;
  onClose(): void;
}

export function DrawerMenu({ activeRouteName, onClose }: DrawerMenuProps): ReactNode {
  const { user, agency } = useAccount();
  const signOut = useSignOut();
  const { data: home } = useHome();
  const insets = useSafeAreaInsets();
  const isClosed = useDrawerStatus() === 'closed';
  const sections = DRAWER_SECTIONS.map(({ title, items }) => ({
    title,
    items: items.filter((item) => hasPermission(user, item.permission)),
  })).filter(({ items }) => items.length > 0);

  function openItem({ routeName }: DrawerItem): void {
    onClose();
    router.navigate(routeName === 'index' ? '/' : `/${routeName}`);
  }

  return (
    <Column
      grow
      testID="drawer-menu"
      aria-hidden={isClosed}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <Row gap="md" style={styles.header}>
        <InitialsAvatar name={user.displayName} hue="indigo" size="lg" />
        <Column grow>
          <AppText
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {user.displayName}
          </AppText>
          <AppText
            variant="caption"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {ROLE_LABELS[user.role]} · {agency.name}
          </AppText>
        </Column>
      </Row>
      <Hairline />
      <ScrollView role="menu" contentContainerStyle={{ padding: spacing.md }}>
        {sections.map(({ title = '', items }) => (
          <Fragment key={title}>
            {title ? (
              <AppText
                variant="caption"
                color="secondary"
                role="heading"
                style={styles.sectionTitle}
              >
                {title}
              </AppText>
            ) : null}
            {items.map((item) => (
              <MenuRow
                key={item.routeName}
                label={item.label}
                icon={item.icon}
                tag={getBadgeTag(item, home)}
                isActive={item.routeName === activeRouteName}
                onPress={() => openItem(item)}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
      <Hairline />
      <Column style={styles.footer}>
        <MenuRow label="Sign out" icon="logout" hue="slate" onPress={signOut} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  sectionTitle: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs,
  },
  footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
