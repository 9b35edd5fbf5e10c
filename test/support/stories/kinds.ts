import {millionths} from './arithmetic';
import {addedTo} from './cards';
import {isDated} from './records';

const hasDated = ({lines}) => lines.some(isDated);

/** What a wholesaler's story must get accepted, each known by its step and the post that it sends or voids. */
const WHOLESALE = {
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

/** What a full story has besides. */
const FURTHER = {
  'vans loaded': ({loads}) => loads,
  'vans settled': ({van, post}) => van && post && !post.replacesId,
  'settlements corrected': ({van, post}) => van && post?.replacesId,
  'settlements voided': ({van, post}) => van && !post,
  'special prices set': ({setPrice}) => setPrice,
  'bulk changes': ({reprice}) => reprice,
  'bulk changes undone': ({undo}) => undo,
  'sales at list prices': ({atListPrices}) => atListPrices,
};

const KINDS = {...WHOLESALE, ...FURTHER};

export const WHOLESALE_KINDS = Object.keys(WHOLESALE);
export const ALL_KINDS = Object.keys(KINDS);

export const kindsOf = (step, {bills}) =>
  ALL_KINDS.filter(kind => KINDS[kind](step, bills.get(step.void)));
