import type {LineError} from '@stockslip/core/drafts/inlineErrors';
import {Problem} from '../Problem';
import {useLineErrorText} from '../useInlineErrorText';
import {BookChangedChoice} from './BookChangedChoice';
import type {LineFacts} from './lineFacts';
import {OverReturn} from './OverReturn';

type Props = Pick<LineFacts, 'line' | 'units'> & {inlineError: LineError};

/** Why a line cannot be posted, and any choice that would put it right. */
export function LineRefusal({inlineError, line, units}: Props) {
  const lineErrorText = useLineErrorText();
  if (inlineError.kind === 'over_return')
    return <OverReturn inlineError={inlineError} line={line} units={units} />;
  return (
    <>
      <Problem message={lineErrorText(inlineError)} />
      {inlineError.kind === 'book_changed' && (
        <BookChangedChoice {...inlineError} counted={units} />
      )}
    </>
  );
}
