import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {Divider} from '../basics/Divider';
import {Card} from './Card';
import {Section} from './Section';

/** Rows in one card, with a line between them. */
export function SettingsGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  const card = (
    <Card flush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider className="mx-3.5" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}
