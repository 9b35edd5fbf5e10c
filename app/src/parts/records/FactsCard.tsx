import {Card} from '../../components/cards/Card';
import {DetailRow} from '../../components/cards/DetailRow';
import {Section} from '../../components/cards/Section';

type Fact = [label: string, value: string | false | null | undefined];

/** A titled card of the facts that have a value. With none, it is left out. */
export function FactsCard({title, facts}: {title: string; facts: Fact[]}) {
  if (!facts.some(([, value]) => value)) return null;
  return (
    <Section title={title}>
      <Card label={title}>
        {facts.map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </Card>
    </Section>
  );
}
