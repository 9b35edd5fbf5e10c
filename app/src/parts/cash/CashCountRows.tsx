import type {
  CashCount,
  Counted,
  ExpectedCash,
} from '@stockslip/core/cash/cashCount';
import {countedRows, expectedRows, peopleRows} from '@stockslip/core/cash/rows';
import {cashWords} from '@stockslip/core/cash/words';
import {Divider} from '../../components/basics/Divider';
import {Text} from '../../components/basics/Text';
import {useLanguage} from '../../hooks/useLanguage';
import {useWording} from '../../printing/useWording';
import {CashRows} from './CashRows';

/** What should be in an account, and why. */
export function ExpectedRows({books}: {books: ExpectedCash}) {
  const wording = useWording(useLanguage());
  const people = peopleRows(books);
  return (
    <>
      <CashRows rows={expectedRows(books, wording)} />
      {people.length > 0 && (
        <Text variant="label" className="pt-2">
          {cashWords[wording.language].people}
        </Text>
      )}
      <CashRows rows={people} />
    </>
  );
}

/** What was found, and what was banked. */
export function CountedRows({
  counted,
  count,
}: {
  counted: string;
  count: Counted;
}) {
  const wording = useWording(useLanguage());
  return <CashRows rows={countedRows(counted, count, wording)} />;
}

/** Both, for a posted count. */
export function CashCountRows({
  counted,
  count,
}: {
  counted: string;
  count: CashCount & Pick<Counted, 'handsIn'>;
}) {
  return (
    <>
      <ExpectedRows books={count} />
      <Divider className="my-2" />
      <CountedRows counted={counted} count={count} />
    </>
  );
}
