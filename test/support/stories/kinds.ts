import {millionths} from './arithmetic';
import {addedTo} from './cards';
import {isDated} from './records';

const hasDated = ({lines}) => lines.some(isDated);

/** What a wholesaler's story must get accepted, each known by its step and the post that it sends or voids. */
const KINDS = {
  'split payments': ({post}) => post?.payments?.length > 1,
  'change given': ({post}) => post?.tendered,
  'cash rounded down': ({post}) => millionths(post?.rounding) > 0n,
  'cash rounded up': ({post}) => millionths(post?.rounding) < 0n,
  'card top-ups': ({post}) =>
    post?.type === 'receipt' && addedTo('gold', post) > 0n,
  'card spending': ({post}) => post && addedTo('gold', post) < 0n,
  'named bills': ({post}) => post?.settles,
  'cash counts': ({post}) => post?.type === 'cash_count',
  'days closed': ({banked}) => banked,
  orders: ({order}) => order,
  'orders edited': ({edit}) => edit,
  'orders closed': ({giveUp}) => giveUp,
  deliveries: ({post}) => post?.orderId,
  'deliveries voided': (_, voided) => voided?.orderId,
  'write-offs': ({post}) => post?.type === 'write_off',
  'damaged returns': ({post}) => post?.lines.some(line => line.damaged),
  'dated goods sold': ({post}) => post?.type === 'sale' && hasDated(post),
  'dated goods voided': (_, voided) => voided && hasDated(voided),
};

export const WHOLESALE_KINDS = Object.keys(KINDS);

export const kindsOf = (step, {bills}) =>
  WHOLESALE_KINDS.filter(kind => KINDS[kind](step, bills.get(step.void)));
