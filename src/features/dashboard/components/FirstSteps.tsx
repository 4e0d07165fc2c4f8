import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  Card,
  Grid,
  Icon,
  ProgressBar,
  Section,
  Text,
  Touchable,
} from '../../../shared/ui';
import { useFirstSteps } from '../hooks/useFirstSteps';

export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation();
  const vm = useFirstSteps();
  if (!vm) {
    return null;
  }
  const count = t('dashboard.firstSteps.count', {
    done: vm.takenCount,
    all: vm.steps.length,
  });
  return (
    <Section
      title={t('dashboard.firstSteps.title')}
      action={{ label: t('dashboard.firstSteps.hide'), onPress: vm.hide }}
    >
      <Card title={count}>
        <ProgressBar
          percent={(vm.takenCount / vm.steps.length) * 100}
          label={count}
          isThin
        />
        <Grid columns={{ phone: 1, desk: 3 }}>
          {vm.steps.map(({ key, isTaken, open }) => (
            <Touchable
              key={key}
              onPress={open}
              className="-my-1.5 min-h-11 flex-row items-center gap-3 rounded-md lg:pr-6"
            >
              <Icon
                icon={isTaken ? CircleCheck : Circle}
                tone={isTaken ? 'done' : 'muted'}
              />
              <Text
                variant={isTaken ? 'body' : 'label'}
                tone={isTaken ? 'muted' : 'default'}
                className="flex-1"
              >
                {t(`dashboard.firstSteps.${key}`)}
              </Text>
              {isTaken ? (
                <Text variant="caption" tone="muted">
                  {t('common.done')}
                </Text>
              ) : (
                <Icon icon={ChevronRight} size={16} tone="muted" />
              )}
            </Touchable>
          ))}
        </Grid>
      </Card>
    </Section>
  );
}
