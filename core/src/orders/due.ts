import type {Day} from '../dates/calendar';
import {isZero} from '../numbers/decimal';
import type {Order} from './order';

export type DueGroup = 'late' | 'today' | 'ahead' | 'undated';

export function dueGroupOf({dueDate}: Order, today: Day): DueGroup {
  if (!dueDate) return 'undated';
  return dueDate < today ? 'late' : dueDate === today ? 'today' : 'ahead';
}

export const isPartDelivered = ({status, lines}: Order) =>
  status === 'open' && lines.some(line => !isZero(line.deliveredUnits));
