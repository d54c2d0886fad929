import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

export function CardHeading({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <Column>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
    </Column>
  );
}
