import type { ReactNode } from 'react';
import { RoundButton } from './RoundButton';

interface SearchToggleProps {
  label: string;
  /** Undefined while the search field is closed. */
  search: string | undefined;
  onChange(search: string | undefined): void;
}

/** Opens and closes a search field that is hidden at first. */
export function SearchToggle({ label, search, onChange }: SearchToggleProps): ReactNode {
  return search === undefined ? (
    <RoundButton icon="magnify" label={label} onPress={() => onChange('')} />
  ) : (
    <RoundButton icon="close" label="Close search" onPress={() => onChange(undefined)} />
  );
}
