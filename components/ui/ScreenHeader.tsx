import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

interface Props {
  title?: string;
  subtitle?: string;
  /** True on a pushed screen, false on a tab. */
  hasBackButton?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, hasBackButton, trailing }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Row gap="md">
      {hasBackButton && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />}
      <Column isFlexible>
        {title !== undefined && (
          <Text variant={hasBackButton ? 'title' : 'display'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
