import type { ReactElement } from 'react';
import { stockApi } from '../../../../core/contracts/stock';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { PhotoStrip } from '../../../shared/photos';
import { Slot } from '../../../shared/slots/Slot';
import {
  Button,
  ButtonRow,
  DetailHeader,
  FormSheet,
  HeroBanner,
  Loaded,
  Notice,
  ReasonSheet,
  Screen,
  ScrollBody,
  TextField,
  useDisclosure,
} from '../../../shared/ui';
import { DocumentButton } from '../../documents';
import { MovementFacts } from '../components/MovementFacts';
import { MovementFields } from '../components/MovementFields';
import { useMovementDetail } from '../hooks/useMovementDetail';

export function MovementScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useMovementDetail();
  const correcting = useDisclosure();
  const cancelling = useDisclosure();
  const { data } = vm.source;
  return (
    <Screen
      header={
        <DetailHeader title={data?.materialName ?? t('stock.movement')}>
          {data && <DocumentButton kind="stockMovement" id={data.id} />}
        </DetailHeader>
      }
      footer={
        vm.isCancellable && (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('stock.cancel')}
              onPress={cancelling.open}
            />
            {vm.isCorrectable && (
              <Button label={t('stock.correct')} onPress={correcting.open} />
            )}
          </ButtonRow>
        )
      }
    >
      <ScrollBody isNarrow>
        <Loaded source={vm.source}>
          {movement => (
            <>
              {movement.cancelledAt && (
                <Notice
                  tone="problem"
                  text={t('stock.cancelledBy', {
                    name: movement.cancelledByName ?? t('common.deletedUser'),
                    time: formats.dayAndTime(movement.cancelledAt),
                    reason: movement.cancelReason,
                  })}
                />
              )}
              <HeroBanner
                eyebrow={t(`stock.kinds.${movement.kind}`)}
                figure={formats.quantity(movement.qty, movement.unit)}
                caption={
                  movement.purpose
                    ? t(`stock.purposes.${movement.purpose}`)
                    : undefined
                }
              />
              {movement.qualityGrade === 'reject' && (
                <Notice tone="waiting" text={t('stock.rejectHint')} />
              )}
              {movement.correctsId && (
                <Notice
                  tone="neutral"
                  text={t('stock.correctsEarlier')}
                  action={{
                    label: t('stock.seeMistake'),
                    onPress: vm.openMistake,
                  }}
                />
              )}
              <MovementFacts movement={movement} />
              {movement.isClockAhead && (
                <Notice tone="neutral" text={t('stock.clockAhead')} />
              )}
              <PhotoStrip ids={movement.photoIds} />
              {movement.kind === 'receive' &&
                movement.qualityGrade !== 'reject' &&
                !movement.cancelledAt && (
                  <Slot name="receipt" props={{ receipt: movement }} />
                )}
            </>
          )}
        </Loaded>
      </ScrollBody>
      {correcting.isOpen && data && (
        <FormSheet
          title={t('stock.correctTitle')}
          submitLabel={t('common.save')}
          isLong
          schema={stockApi.correct.input.required({ qty: true, date: true })}
          initialValues={data}
          onSubmit={vm.correct}
          onClose={correcting.close}
        >
          <MovementFields kind={data.kind} />
          <TextField
            name="reason"
            label={t('common.reason')}
            hint={t('stock.correctHint')}
          />
        </FormSheet>
      )}
      {cancelling.isOpen && (
        <ReasonSheet
          title={t('stock.cancel')}
          onSubmit={vm.cancel}
          onClose={cancelling.close}
        />
      )}
    </Screen>
  );
}
