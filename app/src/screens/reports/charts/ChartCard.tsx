import type {ReactNode} from 'react';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/cards/Card';

export function ChartCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Card label={title} className="gap-2">
      <Text variant="label">{title}</Text>
      {children}
    </Card>
  );
}
