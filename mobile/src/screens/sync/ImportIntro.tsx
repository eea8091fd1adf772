import type { ImportKind } from '@hearthline/contracts/sync/kinds';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { RecordRow } from '../../components/shared/RecordRow';
import { StateMessage } from '../../components/shared/StateMessage';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { IMPORT_KIND_GUIDES } from './import-kind-guides';

export function ImportIntro({ kind }: { kind: ImportKind }): ReactNode {
  const guide = IMPORT_KIND_GUIDES[kind];
  return (
    <>
      <StateMessage
        icon={guide.icon}
        title="Choose a file"
        hint="A CSV or Excel file of up to 20 MB, just as your system exports it. You’ll see a preview first."
      />
      <RowGroup>
        <RecordRow
          leading={<TintedIcon name="table-check" />}
          title="Columns it needs"
          subtitle={guide.requiredColumns}
        />
        <RecordRow
          leading={<TintedIcon name="table-plus" />}
          title="Columns it can use"
          subtitle={guide.optionalColumns}
        />
        <RecordRow
          leading={<TintedIcon name="shield-lock-outline" />}
          title="Nothing else is stored"
          subtitle="Other columns, like an SSN, are ignored"
        />
      </RowGroup>
    </>
  );
}
