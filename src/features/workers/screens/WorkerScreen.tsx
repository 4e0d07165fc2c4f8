import Banknote from 'lucide-react-native/icons/banknote';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { Slot } from '../../../shared/slots/Slot';
import {
  BelowTheFold,
  DetailHeader,
  Grid,
  HeroBanner,
  Loaded,
  MenuRow,
  Notice,
  Screen,
  ScrollBody,
  useDisclosure,
} from '../../../shared/ui';
import {
  DetailsSheet,
  LeaveSheet,
  PaySheet,
  RejoinSheet,
} from '../components/ChangeSheets';
import { WorkerDetails } from '../components/WorkerDetails';
import { useWorker } from '../hooks/useWorker';
import { useWorkerTexts } from '../hooks/useWorkerTexts';

const SHEETS = {
  details: DetailsSheet,
  pay: PaySheet,
  leave: LeaveSheet,
  rejoin: RejoinSheet,
};

export function WorkerScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useWorker();
  const { leftOn, payOf, tradeAndGangOf } = useWorkerTexts();
  const changing = useDisclosure<keyof typeof SHEETS>();
  const OpenSheet = changing.value && SHEETS[changing.value];

  return (
    <Screen
      header={
        <DetailHeader
          title={vm.worker.data?.name ?? t('workers.worker')}
          onEdit={vm.isEditable ? () => changing.open('details') : undefined}
        />
      }
    >
      <ScrollBody>
        <Loaded source={vm.worker}>
          {worker => (
            <>
              {worker.leftAt && (
                <Notice
                  tone="neutral"
                  text={
                    worker.isErased
                      ? t('problems.workerErased')
                      : leftOn(worker.leftAt)
                  }
                />
              )}
              <HeroBanner
                eyebrow={tradeAndGangOf(worker) || t('workers.pay')}
                figure={payOf(worker)}
                caption={t(
                  worker.paidBy === 'company'
                    ? 'workers.companyPays'
                    : 'workers.musterOnly',
                )}
              />
              <Slot name="worker" props={{ worker }} />
              <BelowTheFold>
                <WorkerDetails worker={worker} />
                {vm.isEditable && (
                  <Grid columns={{ phone: 1, desk: 2 }}>
                    <MenuRow
                      icon={Banknote}
                      label={t('workers.changePay')}
                      onPress={() => changing.open('pay')}
                    />
                    <MenuRow
                      icon={worker.leftAt ? UserPlus : UserMinus}
                      label={t(
                        worker.leftAt ? 'workers.rejoin' : 'workers.leave',
                      )}
                      onPress={() =>
                        changing.open(worker.leftAt ? 'rejoin' : 'leave')
                      }
                    />
                    <MenuRow
                      isDanger
                      icon={Trash}
                      label={t('workers.delete.title')}
                      onPress={vm.remove}
                    />
                    {vm.isErasable && (
                      <MenuRow
                        isDanger
                        icon={Eraser}
                        label={t('workers.erase.title')}
                        onPress={vm.erase}
                      />
                    )}
                  </Grid>
                )}
              </BelowTheFold>
              {OpenSheet && (
                <OpenSheet worker={worker} onClose={changing.close} />
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
