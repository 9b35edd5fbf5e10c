import type {ReactNode} from 'react';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';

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
