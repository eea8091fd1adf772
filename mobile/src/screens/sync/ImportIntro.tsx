import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { RecordRow } from '../../components/shared/RecordRow';
import { StateMessage } from '../../components/shared/StateMessage';
import { TintedIcon } from '../../components/shared/TintedIcon';
import type { IconName } from '../../design-system/Icon';

export interface ImportTip {
  icon: IconName;
  title: string;
  text: string;
}

/** What an import shows until a file is chosen. */
export function ImportIntro({ icon, tips }: { icon: IconName; tips: ImportTip[] }): ReactNode {
  return (
    <>
      <StateMessage
        icon={icon}
        title="Choose a file"
        hint="A CSV or Excel file of up to 20 MB, just as it was exported. You’ll see a preview first."
      />
      <RowGroup>
        {tips.map((tip) => (
          <RecordRow
            key={tip.title}
            leading={<TintedIcon name={tip.icon} />}
            title={tip.title}
            subtitle={tip.text}
          />
        ))}
      </RowGroup>
    </>
  );
}
