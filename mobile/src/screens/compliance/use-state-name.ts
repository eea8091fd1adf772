import { STATE_NAMES } from '@hearthline/contracts/agencies/states';
import { useAccount } from '../../context/account';

export function useStateName(): string {
  const { state } = useAccount().agency;
  return STATE_NAMES[state] ?? state;
}
