import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BillChecks } from '../../../../core/contracts/billing';
import type { Bill } from '../../../../core/contracts/bills';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Card, Icon, Text, Touchable } from '../../../shared/ui';
import { useFindings, type Finding } from '../hooks/useFindings';

function FindingRow({ title, text, amount, open }: Finding): ReactElement {
  const formats = useFormats();
  const Row = open ? Touchable : View;
  return (
    <Row onPress={open} className="min-h-11 flex-row gap-3 rounded-md">
      <Icon
        icon={open ? TriangleAlert : Info}
        tone={open ? 'waiting' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" className="max-w-full">
            {title}
          </Text>
          {amount && (
            <Text variant="label" isFigure>
              {formats.money(amount)}
            </Text>
          )}
        </View>
        <Text tone="muted" numberOfLines={2}>
          {text}
        </Text>
      </View>
      {open && <Icon icon={ChevronRight} tone="muted" />}
    </Row>
  );
}

export function Findings({
  bill,
  checks,
}: {
  bill: Bill;
  checks: BillChecks;
}): ReactElement {
  const { t } = useTranslation();
  const { warnings, sums } = useFindings(bill, checks);
  const count = warnings.length;
  const passes = [
    bill.basis !== 'amount' && t(`bills.checks.${bill.basis}`),
    count === 0 && t('bills.checks.clear'),
  ].filter(text => text !== false);
  return (
    <Card
      title={t('bills.checks.title')}
      pill={
        count
          ? {
              tone: 'waiting',
              label: t('bills.checks.toSee', { number: count }),
            }
          : undefined
      }
    >
      {passes.map(text => (
        <View key={text} className="flex-row gap-3">
          <Icon icon={CircleCheck} tone="done" />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
      {[...warnings, ...sums].map(finding => (
        <FindingRow key={finding.id} {...finding} />
      ))}
    </Card>
  );
}
