import { Fragment, type ReactNode } from 'react';
import { ContentCard, Hairline } from '../../components/shared/ContentCard';
import { TintedCircle } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { parseFinding } from './evidence';

export function NoteFindingsCard({ findings }: { findings: string[] }): ReactNode {
  return (
    <ContentCard title="Findings">
      {findings.map(parseFinding).map(({ advice, quote }, index) => (
        <Fragment key={index}>
          {index > 0 && <Hairline />}
          <Row gap="md">
            <TintedCircle size="sm" hue={STATUS_HUES.medium}>
              <AppText variant="label" color={STATUS_HUES.medium} tabular allowFontScaling={false}>
                {index + 1}
              </AppText>
            </TintedCircle>
            <Column grow gap="xxs">
              <AppText variant="bodyStrong">{advice}</AppText>
              {quote ? (
                <AppText variant="label" color="secondary">
                  “{quote}”
                </AppText>
              ) : null}
            </Column>
          </Row>
        </Fragment>
      ))}
    </ContentCard>
  );
}
