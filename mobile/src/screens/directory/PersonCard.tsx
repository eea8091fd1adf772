import type { PropsWithChildren, ReactNode } from 'react';
import { ContentCard } from '../../components/shared/ContentCard';
import { ProfileHeader } from '../../components/shared/ProfileHeader';
import { SkeletonCard, SkeletonRows } from '../../components/shared/Skeleton';
import { StatusTag } from '../../components/shared/StatusTag';
import { AppText } from '../../design-system/AppText';
import { Row, useIsNarrow } from '../../design-system/layout';
import { spacing } from '../../design-system/tokens';
import { getDiscipline, type Person } from '../../hooks/people';
import { getPersonTag } from './PersonRow';

/** The top of a person's page. Its children are the actions. */
export function PersonCard({ person, children }: PropsWithChildren<{ person: Person }>): ReactNode {
  const isNarrow = useIsNarrow();
  const { isActive, ...tag } = getPersonTag(person);
  const discipline = getDiscipline(person);
  return (
    <ContentCard gap="lg">
      <ProfileHeader
        name={person.name}
        hue={isActive ? 'indigo' : 'slate'}
        size={isNarrow ? 'lg' : 'xl'}
      >
        <AppText variant="title">{person.name}</AppText>
        <Row gap="sm" wrap style={{ paddingTop: spacing.xs }}>
          {discipline ? <AppText color="secondary">{discipline}</AppText> : null}
          <StatusTag {...tag} />
        </Row>
      </ProfileHeader>
      {children}
    </ContentCard>
  );
}

export function PersonSkeleton(): ReactNode {
  return (
    <>
      <SkeletonCard />
      <SkeletonRows rowCount={3} />
      <SkeletonRows rowCount={3} />
    </>
  );
}
