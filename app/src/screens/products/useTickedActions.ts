import type {Action} from '../../components/buttons/action';

export type TickedAction = Omit<Action, 'onPress'> & {
  run: (productIds: string[]) => void;
};

/** What this user can do with several products at once. The first has a button of its own. */
export function useTickedActions(_active: boolean): TickedAction[] {
  return [];
}
