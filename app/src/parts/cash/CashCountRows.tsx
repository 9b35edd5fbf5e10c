import type {CashCount, ExpectedCash} from '@stockslip/core/cash/cashCount';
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

/** The same for a posted count, and then what was found and banked. */
export function CashCountRows({
  counted,
  count,
}: {
  counted: string;
  count: CashCount;
}) {
  const wording = useWording(useLanguage());
  return (
    <>
      <ExpectedRows books={count} />
      <Divider className="my-2" />
      <CashRows rows={countedRows(counted, count, wording)} />
    </>
  );
}
