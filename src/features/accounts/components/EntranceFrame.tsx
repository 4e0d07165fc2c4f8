import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import { Card, Logo, Screen, ScrollBody, Text } from '../../../shared/ui';

export function EntranceFrame({
  title,
  children,
  footer,
}: {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody isNarrow>
        <View className="w-full max-w-md gap-6 self-center lg:pt-10">
          <View className="items-center gap-2">
            <Logo />
            <Text variant="title">{t('common.appName')}</Text>
            <Text variant="body" tone="muted" className="text-center">
              {t('accounts.tagline')}
            </Text>
          </View>
          <Card title={title}>{children}</Card>
          {footer}
        </View>
      </ScrollBody>
    </Screen>
  );
}
